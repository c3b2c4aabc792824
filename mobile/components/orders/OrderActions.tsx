import type { OrderRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { useOrderChange } from '@/hooks/orders/useOrderChange';
import { usePrepSuggestion } from '@/hooks/orders/useOrderStatistics';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatOrderNumber } from '@/utils/numberFormat';
import { getRemainingStages } from '@/utils/orders/stages';
import { formatMinutes, PREP_MINUTES } from '@/utils/orders/timing';

import type { OpenSheet } from './sheets/types';

const FORWARD_ICONS = {
  ready: 'check',
  out_for_delivery: 'truck',
  delivered: 'check-circle',
  picked_up: 'check-circle',
} as const;

interface OrderButtonProps extends ButtonProps {
  order: OrderRead;
}

/** Names the order for screen readers, since every card has the same buttons. */
function OrderButton({
  order,
  label,
  accessibilityLabel = label,
  ...buttonProps
}: OrderButtonProps): ReactNode {
  return (
    <Button
      {...buttonProps}
      label={label}
      accessibilityLabel={joinParts(accessibilityLabel, formatOrderNumber(order.number))}
    />
  );
}

interface QuickAcceptButtonProps extends Omit<OrderButtonProps, 'label' | 'onPress'> {
  onAccept: (prepMinutes: number) => void;
}

function QuickAcceptButton({ onAccept, ...buttonProps }: QuickAcceptButtonProps): ReactNode {
  const { minutes } = usePrepSuggestion(buttonProps.order);
  const label = t('orders.actions.accept', { duration: formatMinutes(minutes) });
  return <OrderButton {...buttonProps} label={label} onPress={() => onAccept(minutes)} />;
}

interface OrderActionsProps {
  order: OrderRead;
  placement: 'card' | 'detail';
  onOpenSheet: OpenSheet;
}

/** The next step of an open order, beside its alternatives. */
export function OrderActions({ order, placement, onOpenSheet }: OrderActionsProps): ReactNode {
  const { submitChange, pendingStage, buttonState } = useOrderChange(order, {
    onShortage: (acceptance) => onOpenSheet({ type: 'shortage', order, acceptance }),
  });
  const { isDisabled } = buttonState;
  const [nextStage] = getRemainingStages(order);
  if (!nextStage) {
    return null;
  }
  const isCard = placement === 'card';
  const sideButton = {
    order,
    isDisabled,
    size: isCard ? 'regular' : 'main',
    variant: 'outline',
    style: styles.side,
  } as const;
  const mainButton = {
    ...sideButton,
    variant: isCard && order.stage !== 'new' ? 'secondary' : 'primary',
    isLoading: pendingStage === nextStage,
    style: styles.main,
  } as const;

  if (nextStage === 'preparing') {
    return (
      <View key={order.stage} style={styles.row}>
        <OrderButton
          {...sideButton}
          variant="dangerOutline"
          label={t('orders.actions.reject')}
          onPress={() => onOpenSheet({ type: 'reason', order })}
        />
        <QuickAcceptButton
          {...mainButton}
          onAccept={(prepMinutes) => submitChange({ toStatus: nextStage, prepMinutes })}
        />
        <IconButton
          icon="clock"
          variant="outline"
          size={isCard ? sizes.button : sizes.mainButton}
          label={joinParts(t('orders.actions.chooseTime'), formatOrderNumber(order.number))}
          isDisabled={isDisabled}
          onPress={() => onOpenSheet({ type: 'accept', order })}
        />
      </View>
    );
  }
  return (
    // The key ends a press that began before the stage changed.
    <View key={order.stage} style={styles.row}>
      {order.stage === 'preparing' && isCard && (
        <OrderButton
          {...sideButton}
          icon="plus"
          label={formatMinutes(PREP_MINUTES.step)}
          accessibilityLabel={t('orders.actions.addTime', {
            duration: formatMinutes(PREP_MINUTES.step),
          })}
          onPress={() => submitChange({ deltaMinutes: PREP_MINUTES.step })}
        />
      )}
      {order.stage === 'preparing' && !isCard && (
        <OrderButton
          {...sideButton}
          icon="clock"
          label={t('orderDetail.changeTime.title')}
          onPress={() => onOpenSheet({ type: 'changeTime', order })}
        />
      )}
      {order.stage === 'ready' && (
        <OrderButton
          {...sideButton}
          icon="corner-up-left"
          label={t('orders.actions.undoReady')}
          onPress={() => submitChange({ toStatus: 'preparing' })}
        />
      )}
      <OrderButton
        {...mainButton}
        icon={isCard ? FORWARD_ICONS[nextStage] : undefined}
        label={t(`orders.actions.${nextStage}`)}
        onPress={() => submitChange({ toStatus: nextStage })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tight },
  side: { maxWidth: '50%', paddingHorizontal: spacing.gap },
  main: { flex: 1, paddingHorizontal: 6 },
});
