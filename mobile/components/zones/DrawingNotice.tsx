import type { ReactNode } from 'react';

import type { Coordinate } from '@/adapters/map';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/services/i18n';
import { findOutlineError, MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from '@/utils/zones/drawing';

function getDrawingHint(vertexCount: number): string {
  if (vertexCount === 0) return t('zones.editor.startHint');
  if (vertexCount < MIN_VERTEX_COUNT) {
    return t('zones.editor.continueHint', { min: MIN_VERTEX_COUNT });
  }
  if (vertexCount < MAX_VERTEX_COUNT) return t('zones.editor.adjustHint');
  return t('zones.editor.limitHint', { max: MAX_VERTEX_COUNT });
}

/** Says what to do next with the outline, or what is wrong with it. */
export function DrawingNotice({ vertices }: { vertices: Coordinate[] }): ReactNode {
  const error = findOutlineError(vertices);
  if (error === 'crossing') {
    return <Notice tone="red" icon="alert-triangle" message={t('zones.editor.crossing')} />;
  }
  if (error === 'collinear') {
    return <Notice tone="red" icon="alert-triangle" message={t('errors.polygon_zero_area')} />;
  }
  return <Notice tone="blue" icon="edit-3" message={getDrawingHint(vertices.length)} />;
}
