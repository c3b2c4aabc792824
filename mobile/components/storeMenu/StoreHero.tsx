import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoreLogo } from '@/components/media/StoreLogo';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { colors, spacing } from '@/constants/theme';
import { useHasPermission, useMembership } from '@/context/AccountContext';
import { useStore } from '@/hooks/store/useStore';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';

export function StoreHero(): ReactNode {
  const { role, storeName, storeLogoUrl } = useMembership();
  const addressText = useStore().data?.addressText;
  const canEditProfile = useHasPermission('settings');
  return (
    <View style={styles.hero}>
      <StoreLogo name={storeName} logoUrl={storeLogoUrl} size={68} />
      <View style={styles.texts}>
        <AppText variant="headline" color={colors.textOnDark} numberOfLines={2}>
          {storeName}
        </AppText>
        <AppText variant="meta" color={colors.textOnDarkMuted} numberOfLines={1}>
          {joinParts(t(`team.roles.${role}`), addressText)}
        </AppText>
      </View>
      {canEditProfile && (
        <IconButton
          icon="edit-2"
          variant="onDark"
          label={t('hours.storeMenu.editProfile')}
          onPress={() => router.push('/settings/profile')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    // Cancels the padding of `ScrollBody`.
    marginTop: -spacing.gap,
    marginHorizontal: -spacing.gutter,
    padding: spacing.gutter,
    backgroundColor: colors.hero,
  },
  texts: { flex: 1 },
});
