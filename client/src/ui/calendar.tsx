import { addDays, daysThrough, swedishDay } from '@fishing-permits/domain/swedish-time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { IconButton } from './button';
import { Tappable } from './tappable';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';
import { useNow } from './use-now';

const A_WEEK_FROM_MONDAY = daysThrough('2024-01-01', '2024-01-07');
/** Seven columns cannot widen, so their text grows only so far. */
const MAX_SCALE = 1.3;

const firstOfMonth = (day: string): string => `${day.slice(0, 7)}-01`;

interface DayState {
  disabled?: boolean;
  /** A word or two under the date, such as "Full". */
  note?: string;
}

/** Days are `YYYY-MM-DD`. */
export interface CalendarProps {
  label: string;
  value: string | null | undefined;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
  describeDay?: (day: string) => DayState | undefined;
  /** Called with the first day of the month that the reader turned to. */
  onMonthChange?: (firstDay: string) => void;
}

export function Calendar({
  label,
  value,
  onChange,
  min = '2000-01-01',
  max = '2999-12-31',
  describeDay,
  onMonthChange,
}: CalendarProps): ReactNode {
  const t = useWords('ui');
  const format = useFormat();
  const styles = useStyles();
  const today = swedishDay(useNow());
  // The middle one of the three is today, brought within the limits.
  const [first, setFirst] = useState(firstOfMonth(value || ([min, today, max].sort()[1] ?? today)));
  const next = firstOfMonth(addDays(first, 31));
  const daysBeforeFirst = (new Date(first).getUTCDay() + 6) % 7;
  const turnTo = (firstDay: string): void => {
    setFirst(firstDay);
    onMonthChange?.(firstDay);
  };

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Text variant="headline" aria-live="polite" style={styles.month}>
          {format.month(first)}
        </Text>
        <IconButton
          label={t('previousMonth')}
          icon={ChevronLeft}
          disabled={first <= min}
          onPress={() => turnTo(firstOfMonth(addDays(first, -1)))}
        />
        <IconButton
          label={t('nextMonth')}
          icon={ChevronRight}
          disabled={next > max}
          onPress={() => turnTo(next)}
        />
      </View>
      <View aria-hidden style={styles.days}>
        {A_WEEK_FROM_MONDAY.map((day) => (
          <Text key={day} variant="caption" maxScale={MAX_SCALE} centered style={styles.column}>
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.days}>
        {A_WEEK_FROM_MONDAY.slice(0, daysBeforeFirst).map((day) => (
          <View key={day} style={styles.column} />
        ))}
        {daysThrough(first, addDays(next, -1)).map((day) => (
          <Day
            key={day}
            day={day}
            {...(day < min || day > max ? { disabled: true } : describeDay?.(day))}
            isChosen={day === value}
            isToday={day === today}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </View>
  );
}

interface DayProps extends DayState {
  day: string;
  isChosen: boolean;
  isToday: boolean;
  onPress: () => void;
}

function Day({ day, disabled, note, isChosen, isToday, onPress }: DayProps): ReactNode {
  const format = useFormat();
  const styles = useStyles();
  const restingColor = disabled ? 'outline' : 'text';
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={note ? `${format.fullDate(day)}, ${note}` : format.fullDate(day)}
      disabled={disabled}
      onPress={onPress}
      style={[styles.column, styles.day, isToday && styles.today, isChosen && styles.chosen]}
    >
      <Text
        color={isChosen ? 'onAccent' : restingColor}
        bold={isChosen || isToday}
        maxScale={MAX_SCALE}
        tabular
      >
        {Number(day.slice(8))}
      </Text>
      {note !== undefined && (
        <Text variant="micro" color={isChosen ? 'onAccent' : 'secondaryText'} numberOfLines={1}>
          {note}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  calendar: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.group,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingLeft: space.sm, textTransform: 'capitalize' },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, so that rounding never pushes Sunday onto the next line.
  column: { width: '14.28%' },
  day: {
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.accentTint },
  chosen: { backgroundColor: colors.accent },
}));
