import {
  changePrepTime,
  type FailureCode,
  type OrderDetail,
  type OrderItemUpdate,
  type OrderRead,
  type OrderStage,
  type OrderTransition,
  type RequestFailure,
  transitionOrder,
  updateOrderItem,
} from '@jaras/api-client';
import { type MutationKey, type MutationState, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useMembership } from '@/context/AccountContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { t } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { useIsOffline } from '@/stores/connectivity';
import { showErrorMessage, showSuccessMessage } from '@/stores/snackbar';
import { joinParts } from '@/utils/bidi';
import { describeError } from '@/utils/errorMessages';
import { formatOrderNumber } from '@/utils/numberFormat';
import { formatMilestone } from '@/utils/orders/labels';
import type { StockShortage } from '@/utils/orders/shortages';
import { getStageLabel } from '@/utils/orders/stages';
import { TAP_GUARD_MS } from '@/utils/orders/timing';

import { cacheOrder } from './orderCache';
import { reloadOrder } from './useOrder';

type OrderChange =
  | Pick<OrderTransition, 'toStatus' | 'prepMinutes' | 'reason'>
  | { deltaMinutes: number }
  | ({ itemId: string } & Pick<OrderItemUpdate, 'qty' | 'markUnavailable'>);

interface OrderChangeRequest {
  /** The order as the user saw it. The server refuses the change if that is outdated. */
  order: OrderRead;
  change: OrderChange;
  requestId: string;
}

export interface FailedAcceptance {
  prepMinutes: number;
  shortages: StockShortage[];
}

interface OrderChangeCallbacks {
  /** Called when the change has been applied, or refused as outdated. */
  onFinish?: () => void;
  onShortage?: (acceptance: FailedAcceptance) => void;
}

interface OrderChangeMutation {
  submitChange: (change: OrderChange) => void;
  /** The target stage of the pending transition. */
  pendingStage: OrderStage | undefined;
  /** Props for the button that submits the change. */
  buttonState: { isDisabled: boolean; isLoading: boolean };
}

const CONFLICT_CODES: FailureCode[] = ['stale_status', 'stale_ready_by', 'quantity_not_lowered'];

function getMutationKey(orderId: string): MutationKey {
  return ['orderChange', orderId];
}

function getTargetStage(request: OrderChangeRequest | undefined): OrderStage | undefined {
  return request && 'toStatus' in request.change ? request.change.toStatus : undefined;
}

function sendChange({ order, change, requestId }: OrderChangeRequest): Promise<OrderDetail> {
  if ('toStatus' in change) {
    return transitionOrder(order.id, { ...change, fromStatus: order.stage, requestId });
  }
  if ('deltaMinutes' in change) {
    return changePrepTime(order.id, { ...change, expectedReadyBy: order.readyBy!, requestId });
  }
  const { itemId, ...itemUpdate } = change;
  return updateOrderItem(order.id, itemId, { ...itemUpdate, requestId });
}

function describeResult(order: OrderRead, change: OrderChange, timeZone: string): string {
  const { number, stage } = order;
  if ('itemId' in change) {
    return joinParts(formatOrderNumber(number), t('orders.itemsUpdated'));
  }
  return joinParts(
    formatOrderNumber(number),
    'toStatus' in change && getStageLabel(stage),
    stage === 'preparing' && formatMilestone(order, timeZone),
  );
}

/** Whether this phone's latest request for `order` accounts for its current stage. */
export function isOwnTransition({ id, stage, version }: OrderRead): boolean {
  const state = queryClient
    .getMutationCache()
    .findAll({ mutationKey: getMutationKey(id) })
    .at(-1)?.state as MutationState<OrderDetail, RequestFailure, OrderChangeRequest> | undefined;
  // The frame can arrive before the response, while `data` is undefined.
  return (
    getTargetStage(state?.variables) === stage && (state?.data?.version ?? version) === version
  );
}

/** Sends one change of `order` at a time, and reports the outcome in the snackbar. */
export function useOrderChange(
  order: OrderRead,
  { onFinish, onShortage }: OrderChangeCallbacks = {},
): OrderChangeMutation {
  const { storeTimezone } = useMembership();
  const isOffline = useIsOffline();
  // Every change counts, since one that closes a sheet exposes a button to the second of two taps.
  const hasJustChanged = useDebouncedValue(order.version, TAP_GUARD_MS) !== order.version;
  const mutationKey = getMutationKey(order.id);
  const mutation = useMutation<OrderDetail, RequestFailure, OrderChangeRequest>({
    mutationKey,
    mutationFn: sendChange,
    meta: { handlesError: true },
    onSuccess(updatedOrder, { change }) {
      cacheOrder(updatedOrder);
      onFinish?.();
      showSuccessMessage(describeResult(updatedOrder, change, storeTimezone));
    },
    onError(error, request) {
      const prepMinutes = 'prepMinutes' in request.change && request.change.prepMinutes;
      if (CONFLICT_CODES.includes(error.code)) {
        void reloadOrder(order.id);
        onFinish?.();
        showErrorMessage(t('errors.stale_status'));
      } else if (error.code === 'insufficient_stock' && prepMinutes && onShortage) {
        onShortage({ prepMinutes, shortages: error.details.products as StockShortage[] });
      } else {
        const retryAction = { label: t('common.retry'), onPress: () => mutation.mutate(request) };
        showErrorMessage(
          joinParts(formatOrderNumber(order.number), describeError(error)),
          error.isTransient ? retryAction : undefined,
        );
      }
    },
  });
  const { variables: lastRequest, isPending } = mutation;

  function submitChange(change: OrderChange): void {
    // The second tap of a double tap can precede the render that disables the button.
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    const isRetry =
      mutation.error?.isTransient &&
      lastRequest?.order.version === order.version &&
      JSON.stringify(lastRequest.change) === JSON.stringify(change);
    mutation.mutate(isRetry ? lastRequest : { order, change, requestId: randomUUID() });
  }

  return {
    submitChange,
    pendingStage: isPending ? getTargetStage(lastRequest) : undefined,
    buttonState: { isDisabled: isOffline || isPending || hasJustChanged, isLoading: isPending },
  };
}
