import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SoldComparable } from '../../../api';
import { spacing } from '../../../libs/theme';
import { formatShortDate } from '../../../libs/utils/date.utils';
import { formatPrice } from '../../../libs/utils/money.utils';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Divider } from '../../Divider';
import { SplitRow } from '../SplitRow';

const COLLAPSED_ROW_COUNT = 3;

interface ComparableListProps {
  comparables: readonly SoldComparable[];
}

export const ComparableList = ({ comparables }: ComparableListProps) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleComparables = isExpanded
    ? comparables
    : comparables.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View>
      <View role="list" aria-label="Recent sales">
        {visibleComparables.map(({ title, priceGBP, soldAt }, index) => (
          <Fragment key={index}>
            <SplitRow
              accessible
              role="listitem"
              style={styles.row}
              trailing={
                <AppText variant="subheadStrong" tabular>
                  {formatPrice(priceGBP)}
                </AppText>
              }
            >
              <AppText variant="subhead" numberOfLines={3}>
                {title}
              </AppText>
              <AppText variant="footnote" color="textSecondary">
                {formatShortDate(soldAt)}
              </AppText>
            </SplitRow>
            <Divider />
          </Fragment>
        ))}
      </View>
      {comparables.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show ${comparables.length} sales`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="text"
          size="small"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  toggle: {
    alignSelf: 'flex-start',
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
});
