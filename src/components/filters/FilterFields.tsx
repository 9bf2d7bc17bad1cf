import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../libs/theme';
import type { FilterFormValues } from '../../libs/utils/filter.utils';
import { MinProfitPicker } from './MinProfitPicker';
import { RadiusPicker } from './RadiusPicker';
import { SortPicker } from './SortPicker';

interface FilterFieldsProps {
  minProfitHint?: string;
}

/** The fields of `filtersSchema`. Render it inside a FormProvider. */
export const FilterFields = ({ minProfitHint }: FilterFieldsProps) => {
  const radius = useController<FilterFormValues, 'radiusMiles'>({
    name: 'radiusMiles',
  });
  const minProfit = useController<FilterFormValues, 'minProfitGBP'>({
    name: 'minProfitGBP',
  });
  const sort = useController<FilterFormValues, 'sort'>({ name: 'sort' });

  return (
    <View style={styles.fields}>
      <RadiusPicker
        value={radius.field.value}
        error={radius.fieldState.error?.message}
        onChange={radius.field.onChange}
        onSelectWholeUk={() => radius.field.onChange(null)}
      />
      <MinProfitPicker
        value={minProfit.field.value}
        error={minProfit.fieldState.error?.message}
        hint={minProfitHint}
        onChange={minProfit.field.onChange}
      />
      <SortPicker value={sort.field.value} onChange={sort.field.onChange} />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
