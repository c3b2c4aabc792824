import type { Dispatch, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { t } from '@/services/i18n';
import type { Drawing, DrawingAction } from '@/utils/zones/drawing';

interface DrawingToolbarProps {
  drawing: Drawing;
  dispatch: Dispatch<DrawingAction>;
}

export function DrawingToolbar({ drawing, dispatch }: DrawingToolbarProps): ReactNode {
  const hasSelection = drawing.selectedIndex !== undefined;
  return (
    <ButtonPair>
      <Button
        variant="outline"
        icon="corner-up-left"
        label={t('common.undo')}
        isDisabled={!drawing.previous}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <Button
        variant={hasSelection ? 'dangerOutline' : 'outline'}
        icon={hasSelection ? 'minus-circle' : 'x'}
        label={t(hasSelection ? 'zones.editor.removeVertex' : 'zones.editor.clear')}
        isDisabled={drawing.vertices.length === 0}
        onPress={() => dispatch({ type: hasSelection ? 'removeSelected' : 'clear' })}
      />
    </ButtonPair>
  );
}
