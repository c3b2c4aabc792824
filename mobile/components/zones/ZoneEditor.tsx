import { zodResolver } from '@hookform/resolvers/zod';
import type { StoreRead, ZoneRead } from '@jaras/api-client';
import { type ReactNode, useReducer, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { MapPoint } from '@/adapters/map';
import { MapBody } from '@/components/store/MapBody';
import { Button } from '@/components/ui/Button';
import { colors, tones } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZoneSave } from '@/hooks/zones/useZones';
import { t } from '@/services/i18n';
import { createStorePoint } from '@/utils/store/pin';
import { createDrawing, findOutlineError, reduceDrawing } from '@/utils/zones/drawing';
import { createPolygon, getVertices } from '@/utils/zones/geometry';
import {
  createOutlineShapes,
  createZoneShapes,
  fitViewport,
  getZoneColor,
} from '@/utils/zones/mapLayers';
import { getZoneTerms, zoneTermsSchema } from '@/utils/zones/terms';

import { DrawingNotice } from './DrawingNotice';
import { DrawingToolbar } from './DrawingToolbar';
import { ZoneTermsSheet } from './ZoneTermsSheet';

interface ZoneEditorProps {
  store: StoreRead;
  zones: ZoneRead[];
  /** One of `zones`, or undefined for a new zone. */
  zone?: ZoneRead;
}

export function ZoneEditor({ store, zones, zone }: ZoneEditorProps): ReactNode {
  // Fixed at opening, so that an update from another phone neither moves the map nor is undone.
  const [{ originalZone, color, viewport }] = useState(() => ({
    originalZone: zone,
    color: getZoneColor(zone ? zones.indexOf(zone) : zones.length),
    viewport: fitViewport([
      store,
      ...(zone ? [zone] : zones).flatMap(({ polygon }) => getVertices(polygon)),
    ]),
  }));
  const [drawing, dispatch] = useReducer(
    reduceDrawing,
    zone ? getVertices(zone.polygon) : [],
    createDrawing,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(zoneTermsSchema),
    defaultValues: getZoneTerms(store, zone),
  });
  const zoneSave = useZoneSave(originalZone);
  const { closeScreen } = useDiscardGuard(form.formState.isDirty || drawing.previous !== undefined);

  const saveZone = form.handleSubmit((terms) =>
    zoneSave.mutate(
      { ...terms, polygon: createPolygon(drawing.vertices) },
      { onSuccess: closeScreen },
    ),
  );
  const otherZoneShapes = createZoneShapes(zones)
    .filter(({ id }) => id !== zone?.id)
    .map((shape) => ({ ...shape, color: tones.neutral.border }));
  const vertexPoints = drawing.vertices.map((coordinate, index): MapPoint => ({
    id: `vertex-${index}`,
    label: t('zones.editor.vertex', { number: index + 1 }),
    coordinate,
    shape: 'vertex',
    color: index === drawing.selectedIndex ? colors.text : color,
    onPress: () => dispatch({ type: 'toggleSelection', index }),
    onDragEnd: (target) => dispatch({ type: 'move', index, coordinate: target }),
  }));
  const footer = (
    <>
      <DrawingToolbar drawing={drawing} dispatch={dispatch} />
      <Button
        size="main"
        label={t('zones.editor.next')}
        isDisabled={findOutlineError(drawing.vertices) !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
    </>
  );
  return (
    <>
      <MapBody
        label={t('zones.editor.map')}
        viewport={viewport}
        shapes={[...otherZoneShapes, ...createOutlineShapes(drawing.vertices, color)]}
        points={[createStorePoint(store), ...vertexPoints]}
        onPress={(coordinate) => dispatch({ type: 'add', coordinate })}
        notice={<DrawingNotice vertices={drawing.vertices} />}
        footer={footer}
      />
      {isSheetOpen && (
        <ZoneTermsSheet
          store={store}
          form={form}
          isSaving={zoneSave.isPending}
          onSave={saveZone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
