import type { StoreRead, ZoneRead } from '@jaras/api-client';
import BigNumber from 'bignumber.js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useZoneDeletion } from '@/hooks/zones/useZones';
import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connectivity';
import { formatZoneTerms } from '@/utils/zones/terms';

interface ZoneRowProps {
  store: StoreRead;
  zone: ZoneRead;
  color: string;
}

export function ZoneRow({ store, zone, color }: ZoneRowProps): ReactNode {
  const deletion = useZoneDeletion(zone);
  const isOffline = useIsOffline();
  const effectiveMinOrder = BigNumber.max(zone.minOrder, store.selfDeliveryMinOrder);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('zones.deletion.title', { name: zone.name }),
      message: t('zones.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  const swatch = (
    <View style={[styles.swatch, { backgroundColor: color }]}>
      <Icon name="edit-2" size={16} color={colors.textOnDark} />
    </View>
  );
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('zones.editor.editTitle')}
        onPress={() => router.push(`/settings/zones/${zone.id}`)}
        style={styles.summary}
      >
        <ListRow
          title={zone.name}
          subtitle={formatZoneTerms(zone.fee, effectiveMinOrder, store.currency)}
          leading={swatch}
        />
      </Touchable>
      <IconButton
        icon="trash-2"
        color={colors.textMuted}
        label={t('zones.deletion.label', { name: zone.name })}
        isDisabled={isOffline}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingEnd: 4 },
  summary: { flex: 1, paddingVertical: spacing.gap, paddingStart: spacing.card },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
