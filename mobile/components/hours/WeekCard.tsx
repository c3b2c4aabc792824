import type { WeekdayHoursRead } from '@jaras/api-client';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing, tones } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/services/i18n';
import { joinList, joinParts } from '@/utils/bidi';
import { getOpenRanges } from '@/utils/hours/intervals';
import { formatDayHours } from '@/utils/hours/scheduleText';
import {
  formatWeekday,
  getWeekdayIntervals,
  listWeekdays,
  shiftWeekday,
} from '@/utils/hours/weekdays';
import { getWallClock } from '@/utils/storeTime';

import { DayBar, DayBarAxis } from './DayBar';

interface DayRowProps {
  week: WeekdayHoursRead[];
  weekday: number;
  isToday: boolean;
}

function DayRow({ week, weekday, isToday }: DayRowProps): ReactNode {
  const intervals = getWeekdayIntervals(week, weekday);
  const previousIntervals = getWeekdayIntervals(week, shiftWeekday(weekday, -1));
  const dayName = formatWeekday(weekday);
  const title = joinParts(dayName, isToday && t('common.time.today'));
  const intervalTexts = formatDayHours(intervals);
  return (
    <Touchable
      aria-label={`${title}: ${joinList(intervalTexts)}`}
      onPress={() => router.push({ pathname: '/settings/day-hours', params: { weekday } })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View>
          <AppText variant="label" color={isToday ? tones.amber.text : colors.text}>
            {dayName}
          </AppText>
          {isToday && (
            <AppText variant="tag" color={tones.amber.text}>
              {t('common.time.today')}
            </AppText>
          )}
        </View>
        <View style={styles.hours}>
          <View style={styles.intervals}>
            {intervalTexts.map((text) => (
              <AppText key={text} variant="meta" color={colors.textMuted}>
                {text}
              </AppText>
            ))}
          </View>
          <Icon name="chevron-right" size={16} color={colors.textMuted} />
        </View>
      </View>
      <DayBar
        ranges={getOpenRanges(intervals, previousIntervals)}
        color={isToday ? tones.amber.border : tones.blue.border}
      />
    </Touchable>
  );
}

export function WeekCard({ week }: { week: WeekdayHoursRead[] }): ReactNode {
  const { storeTimezone } = useMembership();
  const today = useServerTime((now) => getWallClock(now, storeTimezone).date);
  const currentWeekday = parseISO(today).getDay();
  return (
    <Card style={styles.card}>
      {listWeekdays().map((weekday) => (
        <DayRow key={weekday} week={week} weekday={weekday} isToday={weekday === currentWeekday} />
      ))}
      <DayBarAxis />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tight },
  row: { minHeight: sizes.touchTarget, gap: 4, paddingVertical: 7 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  hours: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  intervals: { flexShrink: 1, alignItems: 'flex-end' },
});
