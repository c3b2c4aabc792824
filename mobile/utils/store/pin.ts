import type { Coordinate, MapPoint, MapViewport } from '@/adapters/map';
import { mapSpans } from '@/constants/map';
import { colors } from '@/constants/theme';
import { t } from '@/services/i18n';

import { findTimeZone } from './regions';

const MIDDLE_EAST_VIEWPORT = { center: { lat: 26, lng: 38 }, spanDegrees: mapSpans.continent };

export function createStorePoint({ lat, lng }: Coordinate): MapPoint {
  return {
    id: 'store',
    label: t('store.pin.title'),
    coordinate: { lat, lng },
    shape: 'pin',
    color: colors.primary,
  };
}

export function getPinViewport(pin: Coordinate): MapViewport {
  return { center: pin, spanDegrees: mapSpans.street };
}

export function getTimeZoneViewport(timeZoneId: string): MapViewport {
  const center = findTimeZone(timeZoneId)?.center;
  return center ? { center, spanDegrees: mapSpans.city } : MIDDLE_EAST_VIEWPORT;
}
