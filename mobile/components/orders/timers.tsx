/** The only parts of an order that follow the clock, so that a tick re-renders nothing else. */
import type { OrderRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { colors, tones } from '@/constants/theme';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/services/i18n';
import { STAGE_TONES } from '@/utils/orders/stages';
import {
  formatCountdown,
  formatDeadline,
  formatMinutes,
  getDeadlineTone,
  getElapsedMinutes,
  getProgressPercent,
  getRemainingMinutes,
} from '@/utils/orders/timing';

// The age at which the server repeats its alert.
const UNANSWERED_MINUTES = 10;
const AUTO_REJECT_WARNING_MINUTES = 3;

export function WaitingTag({ createdAt }: { createdAt: string }): ReactNode {
  const minutes = useServerTime((now) => getElapsedMinutes(createdAt, now));
  return (
    <Tag
      icon="clock"
      tone={minutes < UNANSWERED_MINUTES ? 'amber' : 'red'}
      label={minutes === 0 ? t('orders.time.justNow') : formatMinutes(minutes)}
    />
  );
}

export function AgeLabel({ createdAt }: { createdAt: string }): ReactNode {
  const minutes = useServerTime((now) => getElapsedMinutes(createdAt, now));
  return (
    <AppText variant="meta" color={colors.textMuted} isTabular>
      {minutes === 0
        ? t('orders.time.justNow')
        : t('orders.time.ago', { duration: formatMinutes(minutes) })}
    </AppText>
  );
}

export function AutoRejectLabel({ autoRejectAt }: { autoRejectAt: string }): ReactNode {
  const minutes = useServerTime((now) => Math.max(1, getRemainingMinutes(autoRejectAt, now)));
  const color = minutes > AUTO_REJECT_WARNING_MINUTES ? colors.textMuted : tones.red.text;
  return (
    <AppText variant="meta" weight={500} color={color}>
      {t('orders.time.autoReject', { duration: formatMinutes(minutes) })}
    </AppText>
  );
}

export function DeadlineTag({ readyBy }: { readyBy: string }): ReactNode {
  const label = useServerTime((now) => formatDeadline(readyBy, now));
  const tone = useServerTime((now) => getDeadlineTone(readyBy, now));
  return <Tag icon={tone === 'red' ? 'alert-circle' : 'clock'} tone={tone} label={label} />;
}

/** The start edge of a card: the stage's tone, or the deadline's while the order is preparing. */
export function StatusStripe({ order: { stage, readyBy } }: { order: OrderRead }): ReactNode {
  const tone = useServerTime((now) =>
    stage === 'preparing' && readyBy ? getDeadlineTone(readyBy, now) : STAGE_TONES[stage],
  );
  return (
    <View testID="status-stripe" style={[styles.stripe, { backgroundColor: tones[tone].border }]} />
  );
}

export function Countdown({
  readyBy,
  clockTime,
}: {
  readyBy: string;
  clockTime: string;
}): ReactNode {
  const countdown = useServerTime((now) => formatCountdown(readyBy, now));
  const tone = useServerTime((now) => getDeadlineTone(readyBy, now));
  return (
    <View accessible role="timer" style={styles.countdown}>
      <AppText variant="figure" color={tone === 'blue' ? colors.text : tones[tone].text} isTabular>
        {countdown}
      </AppText>
      <AppText variant="meta" color={colors.textMuted}>
        {t(`orderDetail.countdown.${tone === 'red' ? 'late' : 'left'}`, { time: clockTime })}
      </AppText>
    </View>
  );
}

export function PrepProgress({
  acceptedAt,
  readyBy,
}: {
  acceptedAt: string;
  readyBy: string;
}): ReactNode {
  const percent = useServerTime((now) => getProgressPercent(acceptedAt, readyBy, now));
  const tone = useServerTime((now) => getDeadlineTone(readyBy, now));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('orders.accept.title')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stripe: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 4 },
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  track: { flexGrow: 1, borderRadius: 3, backgroundColor: colors.mutedFill },
  bar: { height: 6, minWidth: 6, borderRadius: 3 },
});
