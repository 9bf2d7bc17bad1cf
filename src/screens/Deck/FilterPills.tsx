import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Allowance } from '../../api';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../libs/theme';
import {
  type Filters,
  formatRadius,
  SORT_LABELS,
} from '../../libs/utils/filter.utils';
import { formatPrice } from '../../libs/utils/money.utils';

const MIN_REGULAR_WIDTH = 375;
const SKELETON_WIDTHS = [88, 96, 80];

interface FilterPillsProps {
  /** Null while the deck's filters are unknown. */
  filters: Filters | null;
  allowance: Allowance | null;
  isLocked: boolean;
  isLoading: boolean;
  onPress: () => void;
}

export const FilterPills = ({
  filters,
  allowance,
  isLocked,
  isLoading,
  onPress,
}: FilterPillsProps) => {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;

  const anyProfitLabel = isNarrow ? 'Any' : 'Any profit';

  const renderPill = (name: string, label: string, icon: IconName) => (
    <Chip
      label={label}
      aria-label={`${name}: ${label}${isLocked ? ', locked' : ''}`}
      icon={isLocked ? 'lock-closed' : icon}
      onPress={() => onPress()}
    />
  );

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {filters && (
        <>
          {renderPill(
            'Radius',
            formatRadius(filters.radiusMiles),
            'location-outline',
          )}
          {renderPill('Sort', SORT_LABELS[filters.sort], 'swap-vertical')}
          {!isLocked &&
            renderPill(
              'Minimum profit',
              filters.minProfitGBP > 0
                ? `${formatPrice(filters.minProfitGBP)}+`
                : anyProfitLabel,
              'trending-up',
            )}
        </>
      )}
      {allowance && (
        <Chip
          tone="accent"
          label={`${allowance.remaining}${
            isNarrow ? '' : ` of ${allowance.limit}`
          } left today`}
          aria-label={`${allowance.remaining} of ${allowance.limit} left today`}
          onPress={() => onPress()}
        />
      )}
      {!filters &&
        isLoading &&
        SKELETON_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={32} radius={radii.pill} />
        ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginTop: -6 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
});
