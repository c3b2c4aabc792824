import type { StoreRead, ZoneRead } from '@jaras/api-client';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '@/adapters';
import type { Coordinate } from '@/adapters/map';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';
import { createStorePoint } from '@/utils/store/pin';
import { createZoneShapes, fitViewport, getZoneColor } from '@/utils/zones/mapLayers';

import { DeliveryQuoteResult } from './DeliveryQuoteResult';
import { ZoneRow } from './ZoneRow';

interface ZoneOverviewProps {
  store: StoreRead;
  zones: ZoneRead[];
}

interface OverviewState {
  mode: 'list' | 'check';
  checkedPoint?: Coordinate;
}

/** The map of all zones, above their list or the result of checking a point. */
export function ZoneOverview({ store, zones }: ZoneOverviewProps): ReactNode {
  const { MapCanvas } = getAdapters();
  const [{ mode, checkedPoint }, setState] = useState<OverviewState>({ mode: 'list' });
  const isChecking = mode === 'check' && zones.length > 0;
  const shapes = createZoneShapes(zones);
  const points = [createStorePoint(store)];
  if (checkedPoint) {
    points.push({
      id: 'checked',
      label: t('zones.check.point'),
      coordinate: checkedPoint,
      shape: 'pin',
      color: colors.hero,
    });
  }

  const addButton = (
    <SubmitButton
      icon="plus"
      label={t('zones.add')}
      onPress={() => router.push('/settings/zones/new')}
    />
  );
  return (
    <>
      {zones.length > 0 && (
        <View style={styles.modes}>
          <SegmentedControl
            label={t('zones.title')}
            segments={[
              { value: 'list', label: t('zones.list') },
              { value: 'check', label: t('zones.check.title') },
            ]}
            value={mode}
            onChange={(selectedMode) => setState({ mode: selectedMode })}
          />
        </View>
      )}
      <View style={isChecking ? styles.largeMap : styles.map}>
        <MapCanvas
          label={t('zones.map')}
          viewport={fitViewport([store, ...shapes.flatMap((shape) => shape.coordinates)])}
          shapes={shapes}
          points={points}
          onPress={isChecking ? (point) => setState({ mode, checkedPoint: point }) : undefined}
        />
      </View>
      <ScrollBody footer={!isChecking && addButton}>
        {isChecking && (
          <View aria-live="polite">
            {checkedPoint ? (
              <DeliveryQuoteResult point={checkedPoint} />
            ) : (
              <Notice tone="neutral" icon="crosshair" message={t('zones.check.hint')} />
            )}
          </View>
        )}
        {!store.selfDeliveryEnabled && (
          <Notice
            tone="amber"
            icon="alert-triangle"
            message={t('zones.deliveryOff')}
            onPress={() => router.push('/settings/fulfilment')}
          />
        )}
        {zones.length === 0 && (
          <EmptyState icon="map" title={t('zones.empty.title')} hint={t('zones.empty.hint')} />
        )}
        {!isChecking &&
          zones.map((zone, index) => (
            <ZoneRow key={zone.id} store={store} zone={zone} color={getZoneColor(index)} />
          ))}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.tight },
  map: { height: '32%' },
  largeMap: { height: '56%' },
});
