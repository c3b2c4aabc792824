import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { SheetBody } from './SheetBody';

const ENTER_DURATION_MS = 200;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible beneath the scrolling `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  return (
    <Overlay onClose={onClose}>
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the panel's safe-area padding.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.dismissArea, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          // SlideInDown ends at its first layout's position, even if the keyboard has moved that.
          entering={FadeInDown.duration(ENTER_DURATION_MS)}
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <AppText role="heading" variant="title" isCentered>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="meta" color={colors.textMuted} isCentered>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
          </GestureDetector>
          <SheetBody style={styles.section}>{children}</SheetBody>
          {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.gutter, paddingTop: spacing.gap },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginBottom: spacing.card,
    borderRadius: 2,
    backgroundColor: colors.cardBorder,
  },
  section: { gap: 10, paddingHorizontal: spacing.gutter },
  footer: { paddingTop: spacing.gutter },
});
