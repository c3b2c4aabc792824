import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { hideSnackbar, useSnackbarStore } from '@/stores/snackbar';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
// Clears the tab bar with the new-order banner, and a screen's pinned action.
const BOTTOM_OFFSET = 128;
const ICONS = { success: 'check-circle', info: 'bell', error: 'alert-circle' } as const;

/** Shows the current snackbar message. Only its action takes touches; others pass through. */
export function Snackbar(): ReactNode {
  const message = useSnackbarStore((state) => state.message);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) {
      return;
    }
    const isBrief = message.kind === 'success' && !message.action;
    const timer = setTimeout(hideSnackbar, isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) {
    return null;
  }
  const { kind, text, action } = message;
  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={[styles.pill, styles[kind]]}>
        <View style={styles.message}>
          <Icon name={ICONS[kind]} size={18} color={colors.textOnDark} />
          <AppText variant="meta" weight={600} color={colors.textOnDark} style={styles.text}>
            {text}
          </AppText>
        </View>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
          >
            <AppText variant="label" weight={700} color={tones.amber.fill}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    borderRadius: radii.chip,
    pointerEvents: 'box-none',
  },
  success: { backgroundColor: colors.header },
  info: { backgroundColor: colors.hero },
  error: { backgroundColor: tones.red.text },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  action: { justifyContent: 'center', paddingStart: 4, paddingEnd: spacing.gutter },
});
