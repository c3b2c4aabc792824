/**
 * Overlays render above the navigator, in the app's own view tree. React Native's Modal would
 * cover the snackbar, and iOS refuses to open a picker or share sheet while a Modal closes.
 */
import { useIsFocused } from 'expo-router';
import { type ReactNode, use, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { AccountContext } from '@/context/AccountContext';
import { hideSnackbar } from '@/stores/snackbar';

const useOverlayStore = create<{ contentById: ReadonlyMap<string, ReactNode> }>(() => ({
  contentById: new Map(),
}));

function setOverlayContent(id: string, content: ReactNode): void {
  const contentById = new Map(useOverlayStore.getState().contentById);
  if (content) {
    contentById.set(id, content);
  } else {
    contentById.delete(id);
  }
  useOverlayStore.setState({ contentById });
}

interface OverlayProps {
  /** Called for the Android back button. */
  onClose: () => void;
  /** Rendered by `OverlayHost`, so they see the account and the query cache but not the route. */
  children: ReactNode;
}

/** Shows `children` over the whole app while it is mounted and its screen is focused. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const isFocused = useIsFocused();
  const account = use(AccountContext);
  const handleBackPress = useEffectEvent(() => {
    if (isFocused) onClose();
    return isFocused;
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideSnackbar();
    return () => setOverlayContent(id, null);
  }, [id]);
  useLayoutEffect(() => {
    setOverlayContent(id, isFocused && <AccountContext value={account}>{children}</AccountContext>);
  }, [id, isFocused, account, children]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
  return null;
}

/** Renders the open overlays above `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = [...useOverlayStore((state) => state.contentById)];
  return (
    <>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
