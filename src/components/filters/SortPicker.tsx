import { StyleSheet, View } from 'react-native';

import { spacing } from '../../libs/theme';
import {
  type Filters,
  filtersSchema,
  SORT_LABELS,
} from '../../libs/utils/filter.utils';
import { AppText } from '../AppText';
import { Chip } from '../Chip';

const SORT_HINTS: Record<Filters['sort'], string> = {
  score: 'Weighs up return, number of sales and freshness.',
  profit: 'The most money after fees and postage.',
  roi: 'The most profit for each pound you spend.',
};

interface SortPickerProps {
  value: Filters['sort'];
  onChange: (value: Filters['sort']) => void;
}

export const SortPicker = ({ value, onChange }: SortPickerProps) => (
  <View>
    <AppText variant="subheadStrong">Sort by</AppText>
    <View role="radiogroup" style={styles.options}>
      {filtersSchema.shape.sort.options.map(sort => (
        <Chip
          key={sort}
          label={SORT_LABELS[sort]}
          selected={sort === value}
          onPress={() => onChange(sort)}
          style={styles.option}
        />
      ))}
    </View>
    <AppText variant="footnote" color="textSecondary">
      {SORT_HINTS[value]}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  option: { flexGrow: 1, minWidth: '32%' },
});
