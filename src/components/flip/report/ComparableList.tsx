import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SoldComparable } from '../../../api';
import { spacing } from '../../../libs/theme';
import { formatShortDate } from '../../../libs/utils/date.utils';
import { formatPrice } from '../../../libs/utils/money.utils';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Divider } from '../../Divider';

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
            <View accessible role="listitem" style={styles.row}>
              <View style={styles.text}>
                <AppText variant="subhead" numberOfLines={3}>
                  {title}
                </AppText>
                <AppText variant="footnote" color="textSecondary">
                  {formatShortDate(soldAt)}
                </AppText>
              </View>
              <AppText variant="subheadStrong" tabular>
                {formatPrice(priceGBP)}
              </AppText>
            </View>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  toggle: {
    alignSelf: 'flex-start',
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
});
