import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={15} color={colors.textOnDark} />
      <AppText variant="meta" weight={600} color={colors.textOnDark} style={styles.message}>
        {message ?? t('common.offline.banner')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight,
    backgroundColor: colors.offline,
  },
  message: { flexShrink: 1 },
});
