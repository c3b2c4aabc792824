import type { OrderRead } from '@jaras/api-client';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { t } from '@/services/i18n';
import { showErrorMessage } from '@/stores/snackbar';

import { isOwnTransition } from './useOrderChange';

/** Tells the user when something other than this phone changes the stage of the order on screen. */
export function useStageChangeNotice(order: OrderRead): void {
  const isFocused = useIsFocused();
  const previousStageRef = useRef(order.stage);
  useEffect(() => {
    if (order.stage !== previousStageRef.current && isFocused && !isOwnTransition(order)) {
      showErrorMessage(t('errors.stale_status'));
    }
    previousStageRef.current = order.stage;
  }, [order, isFocused]);
}
