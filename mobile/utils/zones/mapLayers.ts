import type { ZoneRead } from '@jaras/api-client';

import type { Coordinate, MapShape, MapViewport } from '@/adapters/map';
import { mapSpans } from '@/constants/map';
import { tones } from '@/constants/theme';

import { findCrossingEdges, getVertices } from './geometry';

const VIEWPORT_MARGIN_FACTOR = 1.3;
// The hues omit red, which marks crossing edges.
const MIN_HUE = 30;
const HUE_RANGE = 290;
const FIRST_HUE = 205;
// Near the golden section of HUE_RANGE and coprime with it: consecutive hues are far apart.
const HUE_STEP = 111;
const LIGHTNESS = 0.42;
const HALF_CHROMA = 0.26;

/** A distinct `#RRGGBB` for each index in the store's list of zones. */
export function getZoneColor(zoneIndex: number): string {
  const hue = MIN_HUE + ((FIRST_HUE - MIN_HUE + zoneIndex * HUE_STEP) % HUE_RANGE);
  const channels = [0, 8, 4].map((channelOffset) => {
    const sector = (channelOffset + hue / 30) % 12;
    const level = LIGHTNESS - HALF_CHROMA * Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
    return Math.round(level * 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function createZoneShapes(zones: ZoneRead[]): MapShape[] {
  return zones.map(({ id, polygon }, index) => ({
    id,
    coordinates: getVertices(polygon),
    color: getZoneColor(index),
  }));
}

/** The outline that is being drawn, with each crossing edge in red above it. */
export function createOutlineShapes(vertices: Coordinate[], color: string): MapShape[] {
  if (vertices.length < 2) {
    return [];
  }
  const crossingShapes = findCrossingEdges(vertices).map((coordinates, index) => ({
    id: `crossing-${index}`,
    coordinates,
    color: tones.red.border,
  }));
  return [{ id: 'outline', coordinates: vertices, color }, ...crossingShapes];
}

/** A viewport that holds every coordinate, or the district around a single one. */
export function fitViewport(coordinates: Coordinate[]): MapViewport {
  const lats = coordinates.map(({ lat }) => lat);
  const lngs = coordinates.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const span = Math.max(north - south, east - west) * VIEWPORT_MARGIN_FACTOR || mapSpans.district;
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    spanDegrees: Math.min(span, mapSpans.continent),
  };
}
