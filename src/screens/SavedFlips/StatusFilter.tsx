import { ScrollView, StyleSheet } from 'react-native';

import type { FlipStatus } from '../../api';
import { Chip } from '../../components/Chip';
import { spacing } from '../../libs/theme';
import {
  STATUS_FILTERS,
  STATUS_LABELS,
} from '../../libs/utils/saved-flip.utils';

interface StatusFilterProps {
  status: FlipStatus | null;
  onChange: (status: FlipStatus | null) => void;
}

export const StatusFilter = ({ status, onChange }: StatusFilterProps) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="Filter by status"
    showsHorizontalScrollIndicator={false}
    contentContainerStyle={styles.chips}
  >
    {STATUS_FILTERS.map(filter => {
      const label = filter ? STATUS_LABELS[filter] : 'All';
      return (
        <Chip
          key={label}
          label={label}
          selected={filter === status}
          onPress={() => onChange(filter)}
        />
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: spacing.lg },
});
