// The month being shown. The arrows step it, and a tap on its name lists the
// years and their months, so that any month is three taps away.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MONTHS_IN_YEAR,
  monthsOfYear,
  yearOf,
  type Month,
} from '../../domain/history/months';
import { formatMonth } from '../../domain/history/wording';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Pill from '../ui/Pill';
import SectionLabel from '../ui/SectionLabel';
import Touchable from '../ui/Touchable';

interface Props {
  month: Month;
  /** Their years are listed, and the latest is as far forward as it goes. */
  knownMonths: Month[];
  onChange: (month: Month) => void;
}

export default function MonthPicker({
  month,
  knownMonths,
  onChange,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const latest = Math.max(...knownMonths);
  const years = [...new Set([month, ...knownMonths].map(yearOf))].sort(
    (a, b) => a - b
  );

  function handleYear(year: number): void {
    onChange(Math.min(latest, month + (year - yearOf(month)) * MONTHS_IN_YEAR));
  }

  function handleMonth(picked: Month): void {
    setIsOpen(false);
    onChange(picked);
  }

  return (
    <View>
      <View style={styles.bar}>
        <Touchable
          aria-label={`${formatMonth(month)}, choose a month`}
          aria-expanded={isOpen}
          style={styles.current}
          onPress={() => setIsOpen(!isOpen)}
        >
          <AppText variant="strong" style={styles.name}>
            {formatMonth(month)}
          </AppText>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} color="action" />
        </Touchable>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onChange(month - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={month >= latest}
          onPress={() => onChange(month + 1)}
        />
      </View>
      {isOpen && (
        <>
          <SectionLabel>Year</SectionLabel>
          <View role="radiogroup" aria-label="Year" style={styles.pills}>
            {years.map(year => (
              <Pill
                key={year}
                label={String(year)}
                selected={year === yearOf(month)}
                onPress={() => handleYear(year)}
              />
            ))}
          </View>
          <SectionLabel>Month</SectionLabel>
          <View role="radiogroup" aria-label="Month" style={styles.pills}>
            {monthsOfYear(yearOf(month))
              .filter(option => option <= latest)
              .map(option => (
                <Pill
                  key={option}
                  label={formatMonth(option, 'MMM')}
                  spokenLabel={formatMonth(option, 'MMMM')}
                  selected={option === month}
                  onPress={() => handleMonth(option)}
                />
              ))}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  current: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.s,
    rowGap: spacing.xs,
  },
});
