import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import {
  type Filters,
  filtersSchema,
  getFilterFormValues,
} from '../../libs/utils/filter.utils';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FilterFields } from './FilterFields';

interface FiltersSheetProps {
  visible: boolean;
  filters: Filters;
  minProfitHint?: string;
  /** Receives valid filters, before `onClose` is called. */
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export const FiltersSheet = ({
  visible,
  filters,
  minProfitHint,
  onApply,
  onClose,
}: FiltersSheetProps) => {
  const form = useForm({
    resolver: zodResolver(filtersSchema),
    values: getFilterFormValues(filters),
  });

  const handleApply = form.handleSubmit(validFilters => {
    onApply(validFilters);
    onClose();
  });

  const handleCancel = () => {
    form.reset();
    onClose();
  };

  return (
    <BottomSheet
      visible={visible}
      title="Filter and sort"
      onClose={handleCancel}
      footer={<Button label="Show flips" onPress={() => handleApply()} />}
    >
      <FormProvider {...form}>
        <FilterFields minProfitHint={minProfitHint} />
      </FormProvider>
    </BottomSheet>
  );
};
