import { format, parseISO } from 'date-fns';
import { View } from 'react-native';

import type { MonthProfit } from '../../api';
import { Section } from '../../components/flip/Section';
import { ResultRow } from './ResultRow';

interface MonthListProps {
  /** Oldest first. */
  months: readonly MonthProfit[];
}

export const MonthList = ({ months }: MonthListProps) => (
  <Section title="By month">
    <View role="list">
      {months
        .filter(({ soldCount }) => soldCount > 0)
        .reverse()
        .map(({ month, soldCount, ...amounts }) => (
          <View key={month} accessible role="listitem">
            <ResultRow
              title={format(parseISO(month), 'MMMM yyyy')}
              caption={`${soldCount} sold`}
              {...amounts}
            />
          </View>
        ))}
    </View>
  </Section>
);
