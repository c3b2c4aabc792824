import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useCurrentAvailability } from '@/hooks/hours/useAvailability';
import { t } from '@/services/i18n';
import { getEffectiveStatus } from '@/utils/hours/availability';

import { STATUS_APPEARANCES } from './statusAppearance';
import { StoreStatusSheet } from './StoreStatusSheet';

const UNKNOWN_STATUS_COLORS = { fill: colors.fillOnDark, text: colors.textOnDark };

/** The status as customers see it, for a header. It opens the sheet that changes the status. */
export function StoreStatusPill(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const availability = useCurrentAvailability();
  const status = availability && getEffectiveStatus(availability);
  const { fill, text } = status ? STATUS_APPEARANCES[status] : UNKNOWN_STATUS_COLORS;
  const label = t(`hours.status.${status ?? 'unknown'}`);
  return (
    <>
      <Touchable
        aria-label={status ? `${t('hours.status.title')}: ${label}` : t('hours.status.title')}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.pill, { backgroundColor: fill }]}
      >
        <AppText variant="meta" weight={600} color={text} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={16} color={text} />
      </Touchable>
      {isSheetOpen && <StoreStatusSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingStart: spacing.gap,
    paddingEnd: spacing.tight,
    borderRadius: radii.chip,
  },
});
