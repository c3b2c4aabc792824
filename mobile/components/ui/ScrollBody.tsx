import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

// Keeps the focused field, and the error beneath it, above the keyboard and the footer.
const KEYBOARD_CLEARANCE = sizes.mainButton + 2 * spacing.gap + 48;

interface ScrollBodyProps {
  /** The screen's main action, pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The scrolling content of a form or a detail screen. */
export function ScrollBody({ footer, onRefresh, children }: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(() => onRefresh?.());
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        style={styles.scrollView}
      >
        <View style={[styles.content, !footer && { marginBottom: insets.bottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingBottom: spacing.gap + insets.bottom }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: spacing.gap, padding: spacing.gutter, paddingTop: spacing.gap },
  footer: {
    gap: spacing.tight,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
