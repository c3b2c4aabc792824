import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { t } from '@/services/i18n';

interface OverlayScreenProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen editor for one field of the form beneath it. It is open while it is mounted. */
export function OverlayScreen({ title, onClose, children }: OverlayScreenProps): ReactNode {
  const closeButton = (
    <IconButton icon="x" variant="onDark" label={t('common.close')} onPress={onClose} />
  );
  return (
    <Overlay onClose={onClose}>
      <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.dialog}>
        <Screen title={title} leading={closeButton}>
          {children}
        </Screen>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ dialog: { flex: 1 } });
