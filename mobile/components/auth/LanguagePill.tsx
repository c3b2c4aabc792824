import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { LANGUAGE_NAMES } from '@/locales';
import { getLanguage } from '@/services/i18n';
import { switchLanguage } from '@/services/language';

export function LanguagePill(): ReactNode {
  const otherLanguage = getLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <Touchable onPress={() => void switchLanguage(otherLanguage)} style={styles.pill}>
      <Icon name="globe" size={16} color={colors.primary} />
      <AppText variant="meta" weight={700} color={colors.primary}>
        {LANGUAGE_NAMES[otherLanguage]}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.chip,
    backgroundColor: colors.fillOnDark,
  },
});
