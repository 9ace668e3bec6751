import {
  addDays,
  getJakartaMonth,
  type CalendarDate,
  type CalendarMonth,
} from '@bekal/core/dates/calendar';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useFormat, useLanguage } from '@/hooks/use-format';
import { createStyles } from '@/hooks/use-palette';
import { getServerToday } from '@/store/connection';

export interface DateLimits {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

interface MonthGridProps extends DateLimits {
  value: CalendarDate | null | undefined;
  onSelect: (date: CalendarDate) => void;
}

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;

/** Returns six weeks of dates, from the Monday on or before the first of `month`. */
function listGridDates(month: CalendarMonth): CalendarDate[] {
  const firstDate = moment.utc(month).startOf('isoWeek').format(moment.HTML5_FMT.DATE);
  return Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_cell, index) =>
    addDays(firstDate, index),
  );
}

function MonthGrid({
  value,
  onSelect,
  minDate = '2000-01-01',
  maxDate = '2099-12-31',
}: MonthGridProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const { formatDate, formatMonth } = useFormat();
  const today = getServerToday();
  const [month, setMonth] = useState(getJakartaMonth(value ?? (minDate > today ? minDate : today)));
  const dates = listGridDates(month);

  function renderDay(date: CalendarDate): ReactNode {
    if (!date.startsWith(month)) return <View key={date} style={styles.cell} />;
    const isDisabled = date < minDate || date > maxDate;
    const unselectedColor = isDisabled ? 'inputBorder' : 'text';
    return (
      <Touchable
        key={date}
        role="radio"
        label={formatDate(date)}
        aria-checked={date === value}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={[styles.cell, date === today && styles.today, date === value && styles.selected]}
      >
        <Text
          variant={isDisabled ? 'body' : 'strong'}
          color={date === value ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(-2))}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <MonthStepper
        month={month}
        minMonth={getJakartaMonth(minDate)}
        maxMonth={getJakartaMonth(maxDate)}
        onChange={setMonth}
      />
      <View role="radiogroup" aria-label={formatMonth(month)} style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <Text
            key={`weekday-${date}`}
            aria-hidden
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {moment.utc(date).locale(language).format('ddd')}
          </Text>
        ))}
        {dates.map(renderDay)}
      </View>
    </>
  );
}

/** Picks a day in Jakarta's calendar. "Today" is the server's, whatever the phone's zone or clock. */
export function CalendarSheet({
  isOpen,
  onClose,
  title,
  ...gridProps
}: Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> & MonthGridProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <MonthGrid {...gridProps} />
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -14 },
  weekday: { width: '14.28%', paddingBottom: SPACING.tiny },
  cell: {
    width: '14.28%',
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  today: { backgroundColor: palette.inset },
  selected: { backgroundColor: palette.primary },
}));
