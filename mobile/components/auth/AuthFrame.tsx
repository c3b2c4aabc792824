import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/ScreenHeader';
import { colors, radii, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';

import { LanguagePill } from './LanguagePill';

const KEYBOARD_CLEARANCE = 140;

interface AuthFrameProps {
  title: string;
  subtitle: string;
  /** The first screen shows the full brand; the others show a back button. */
  isFirstScreen?: boolean;
  children: ReactNode;
}

function Brand(): ReactNode {
  return (
    <View style={styles.brand}>
      <View aria-hidden style={styles.logoTile}>
        <Image source={require('@/assets/images/logo.png')} style={styles.logo} />
      </View>
      <View style={styles.names}>
        <AppText variant="figure" color={colors.textOnDark}>
          {t('auth.brand.name')}
        </AppText>
        <AppText variant="figure" color={colors.primary}>
          {t('auth.brand.nameInOtherScript')}
        </AppText>
      </View>
      <AppText color={colors.textOnDarkMuted} isCentered>
        {t('auth.brand.tagline')}
      </AppText>
    </View>
  );
}

/** The navy screen and white panel around each signed-out form. */
export function AuthFrame({ title, subtitle, isFirstScreen, children }: AuthFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.toolbar}>
          <View>{!isFirstScreen && <BackButton />}</View>
          <LanguagePill />
        </View>
        {isFirstScreen && <Brand />}
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.gutter }]}>
          <View>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            <AppText color={colors.textMuted}>{subtitle}</AppText>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.card },
  brand: {
    alignItems: 'center',
    marginTop: -spacing.card,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 24,
  },
  logoTile: {
    width: 110,
    height: 110,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.hero,
  },
  logo: { width: 84, height: 84 },
  names: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, marginTop: spacing.tight },
  panel: {
    flexGrow: 1,
    gap: spacing.card,
    padding: 24,
    borderTopStartRadius: radii.panel,
    borderTopEndRadius: radii.panel,
    backgroundColor: colors.card,
  },
});
