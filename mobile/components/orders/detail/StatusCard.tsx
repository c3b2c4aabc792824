import type { OrderRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { formatClockTime } from '@/utils/dateFormat';
import { formatMilestone } from '@/utils/orders/labels';
import { getStageLabel, STAGE_TONES } from '@/utils/orders/stages';

import { AgeLabel, AutoRejectLabel, Countdown, PrepProgress } from '../timers';

export function StatusCard({ order }: { order: OrderRead }): ReactNode {
  const { storeTimezone } = useMembership();
  const { stage, acceptedAt, readyBy, autoRejectAt } = order;
  const isPreparing = stage === 'preparing' && acceptedAt !== null && readyBy !== null;
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.times}>
          {isPreparing ? (
            <Countdown readyBy={readyBy} clockTime={formatClockTime(readyBy, storeTimezone)} />
          ) : (
            <AppText variant="title">{formatMilestone(order, storeTimezone)}</AppText>
          )}
          {stage === 'new' && <AgeLabel createdAt={order.createdAt} />}
          {autoRejectAt && <AutoRejectLabel autoRejectAt={autoRejectAt} />}
        </View>
        <Tag tone={STAGE_TONES[stage]} label={getStageLabel(stage)} />
      </View>
      {isPreparing && <PrepProgress acceptedAt={acceptedAt} readyBy={readyBy} />}
      {(stage === 'rejected' || stage === 'cancelled') && (
        <Notice
          tone="red"
          icon="x-circle"
          message={order.rejectReason ?? t(`orderDetail.closedWithoutReason.${stage}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  times: { flex: 1 },
});
