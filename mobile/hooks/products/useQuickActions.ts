/** The changes that staff make from the list. Each shows at once and reverts if it fails. */
import {
  adjustStock,
  type ProductAvailabilityUpdate,
  type ProductRead,
  type StockAdjustmentCreate,
  updateProductAvailability,
} from '@jaras/api-client';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/services/i18n';
import { showErrorMessage } from '@/stores/snackbar';
import { describeError } from '@/utils/errorMessages';

import { cacheProduct, getQuickActionKey, refetchCounts } from './catalogCache';

const MAX_STOCK_RETRY_COUNT = 2;

interface QuickActions {
  stock: { product: ProductRead; body: StockAdjustmentCreate; expectedQty: number };
  availability: { product: ProductRead; body: ProductAvailabilityUpdate };
}

interface StockControls {
  stockQty: number;
  changeStock: (expectedQty: number) => void;
}

interface AvailabilityControls {
  isAvailable: boolean;
  changeAvailability: (body: ProductAvailabilityUpdate) => void;
}

/** One product's actions are sent one at a time, in the order of the taps. */
function createQueueOptions(
  kind: keyof QuickActions,
  productId: string,
): { mutationKey: string[]; scope: { id: string } } {
  return { mutationKey: getQuickActionKey(kind, productId), scope: { id: productId } };
}

/** The product's most recent action of `kind` that the server has not answered yet. */
function usePendingAction<Kind extends keyof QuickActions>(
  kind: Kind,
  productId: string,
): QuickActions[Kind] | undefined {
  // A change of `filters` is not applied until the next mutation, and recycled rows change product.
  const actions = useMutationState({
    filters: { mutationKey: getQuickActionKey(kind), status: 'pending' },
    select: (mutation) => mutation.state.variables as QuickActions[Kind],
  });
  return actions.filter((action) => action.product.id === productId).pop();
}

export function useStockControls(product: ProductRead): StockControls {
  const { mutate } = useMutation({
    ...createQueueOptions('stock', product.id),
    mutationFn: (action: QuickActions['stock']) => adjustStock(action.product.id, action.body),
    // A retry has the same `requestId`, so the server applies the delta once.
    retry: (failureCount, error) => error.isTransient && failureCount < MAX_STOCK_RETRY_COUNT,
    meta: { handlesError: true },
    onSuccess(savedProduct, action) {
      cacheProduct(savedProduct);
      if (savedProduct.stockLevel !== action.product.stockLevel) {
        void refetchCounts(savedProduct.storeId);
      }
    },
    onError(error, action) {
      const reason = describeError(error);
      showErrorMessage(t('products.stock.changeFailed', { name: action.product.name, reason }));
    },
  });
  const stockQty = usePendingAction('stock', product.id)?.expectedQty ?? product.stockQty;
  return {
    stockQty,
    changeStock(expectedQty) {
      const body = { delta: expectedQty - stockQty, requestId: randomUUID() };
      mutate({ product, body, expectedQty });
    },
  };
}

export function useAvailabilityControls(product: ProductRead): AvailabilityControls {
  const { mutate } = useMutation({
    ...createQueueOptions('availability', product.id),
    mutationFn: (action: QuickActions['availability']) =>
      updateProductAvailability(action.product.id, action.body),
    onSuccess: cacheProduct,
  });
  const { available, unavailableUntil } = product;
  // No frame announces that `unavailableUntil` has passed.
  const isAvailableOnServer = useServerTime(
    (now) => available || (unavailableUntil !== null && Date.parse(unavailableUntil) <= now),
  );
  const pendingAction = usePendingAction('availability', product.id);
  return {
    isAvailable: pendingAction?.body.available ?? isAvailableOnServer,
    changeAvailability: (body) => mutate({ product, body }),
  };
}
