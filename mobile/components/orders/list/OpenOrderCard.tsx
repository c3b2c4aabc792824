import type { OrderRead } from '@jaras/api-client';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { formatMilestone } from '@/utils/orders/labels';

import { CustomerNotes } from '../CustomerNotes';
import { OrderActions } from '../OrderActions';
import type { OpenSheet } from '../sheets/types';
import { AgeLabel, AutoRejectLabel, DeadlineTag, PrepProgress, WaitingTag } from '../timers';
import { ItemLines } from './ItemLines';
import { OrderCard } from './OrderCard';
import { PulseRing } from './PulseRing';

function renderTimerTag({ stage, createdAt, readyBy }: OrderRead): ReactNode {
  if (stage === 'new') return <WaitingTag createdAt={createdAt} />;
  return stage === 'preparing' && readyBy ? <DeadlineTag readyBy={readyBy} /> : undefined;
}

function ScheduleRow({ order }: { order: OrderRead }): ReactNode {
  const { storeTimezone } = useMembership();
  const { stage, createdAt, acceptedAt, readyBy } = order;
  return (
    <View style={styles.schedule}>
      <AgeLabel createdAt={createdAt} />
      {stage === 'preparing' && acceptedAt && readyBy && (
        <PrepProgress acceptedAt={acceptedAt} readyBy={readyBy} />
      )}
      <AppText variant="meta" color={colors.textMuted} style={styles.milestone}>
        {formatMilestone(order, storeTimezone)}
      </AppText>
    </View>
  );
}

interface OpenOrderCardProps {
  order: OrderRead;
  onOpenSheet: OpenSheet;
}

export const OpenOrderCard = memo(function OpenOrderCard({
  order,
  onOpenSheet,
}: OpenOrderCardProps): ReactNode {
  const isNew = order.stage === 'new';
  return (
    <View>
      {isNew && <PulseRing />}
      <OrderCard
        order={order}
        tag={renderTimerTag(order)}
        actions={<OrderActions order={order} placement="card" onOpenSheet={onOpenSheet} />}
      >
        <ItemLines order={order} />
        {order.notes !== '' && <CustomerNotes notes={[order.notes]} />}
        {order.autoRejectAt && <AutoRejectLabel autoRejectAt={order.autoRejectAt} />}
        {!isNew && <ScheduleRow order={order} />}
      </OrderCard>
    </View>
  );
});

const styles = StyleSheet.create({
  schedule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tight,
  },
  milestone: { flexShrink: 1 },
});
