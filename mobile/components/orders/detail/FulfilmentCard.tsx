import type { OrderRead } from '@jaras/api-client';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Share, StyleSheet, View } from 'react-native';

import { getAdapters } from '@/adapters';
import type { Coordinate } from '@/adapters/map';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { colors, radii, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';
import { showErrorMessage, showSuccessMessage } from '@/stores/snackbar';
import { isolateLtr, joinParts } from '@/utils/bidi';
import { describeError } from '@/utils/errorMessages';
import { formatDeliveryDetails } from '@/utils/orders/labels';

const MAP_SPAN_DEGREES = 0.008;

async function copyAddress(order: OrderRead): Promise<void> {
  await setStringAsync(formatDeliveryDetails(order));
  showSuccessMessage(t('common.copied'));
}

function shareAddress(order: OrderRead): void {
  Share.share({ message: formatDeliveryDetails(order) }).catch((error: unknown) =>
    showErrorMessage(describeError(error)),
  );
}

function DeliveryMap({ coordinate }: { coordinate: Coordinate }): ReactNode {
  const { MapCanvas } = getAdapters();
  const label = t('orderDetail.delivery.point');
  return (
    <View style={styles.map}>
      <MapCanvas
        isStatic
        label={label}
        viewport={{ center: coordinate, spanDegrees: MAP_SPAN_DEGREES }}
        points={[{ id: 'delivery', label, coordinate, shape: 'pin', color: colors.hero }]}
      />
    </View>
  );
}

export function FulfilmentCard({ order }: { order: OrderRead }): ReactNode {
  const { customerName, addressText, zoneName, lat, lng } = order;
  const phone = isolateLtr(order.customerPhoneMasked.replaceAll(' ', '\u00A0'));
  if (order.fulfilment === 'pickup') {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon="shopping-bag" tone="blue" />}
          title={t('orderDetail.pickup')}
          subtitle={joinParts(customerName, phone)}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="map-pin" tone="blue" />}
        title={addressText || t('orderDetail.delivery.point')}
        subtitle={joinParts(zoneName && t('orderDetail.delivery.zone', { name: zoneName }), phone)}
      />
      {lat !== null && lng !== null && <DeliveryMap coordinate={{ lat, lng }} />}
      {order.closedAt === null && (
        <View style={styles.buttons}>
          <Button
            variant="outline"
            icon="copy"
            label={t('common.copy')}
            accessibilityLabel={t('orderDetail.delivery.copy')}
            onPress={() => copyAddress(order)}
          />
          <Button
            variant="outline"
            icon="share-2"
            label={t('orderDetail.delivery.share')}
            onPress={() => shareAddress(order)}
            style={styles.shareButton}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, borderRadius: radii.tile, overflow: 'hidden' },
  buttons: { flexDirection: 'row', gap: spacing.tight },
  shareButton: { flex: 1 },
});
