import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SavedFlipResponse } from '../../api';
import { DateField } from '../../components/DateField';
import { TotalRow } from '../../components/flip/AmountRow';
import { Note } from '../../components/flip/Note';
import { ProfitText } from '../../components/flip/ProfitText';
import { RecordFormScreen } from '../../components/flip/RecordFormScreen';
import { FormAmountField } from '../../components/FormAmountField';
import { Panel } from '../../components/Panel';
import { useUpdateSavedFlip } from '../../libs/hooks/useUpdateSavedFlip';
import { spacing } from '../../libs/theme';
import { formatAmountInput, parseAmount } from '../../libs/utils/amount.utils';
import { formatInlineProfit } from '../../libs/utils/money.utils';
import { showToast } from '../../libs/utils/toast.utils';
import {
  calculateSaleProfit,
  estimateFees,
  getSaleFormValues,
  saleSchema,
} from './sale-form.utils';

export const SALE_FORM_TITLE = 'Record sale';

// Scaled by the text size, so that large text gets one field a row.
const MIN_FIELD_WIDTH = 130;

interface SaleFormProps {
  savedFlip: SavedFlipResponse;
}

export const SaleForm = ({ savedFlip }: SaleFormProps) => {
  const { snapshot } = savedFlip;
  const { fontScale } = useWindowDimensions();
  const update = useUpdateSavedFlip(savedFlip.id);
  const [hasEnteredFees, setHasEnteredFees] = useState(false);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(saleSchema),
    values: getSaleFormValues(savedFlip),
    resetOptions: { keepDirtyValues: true },
  });
  const soldOn = useController({ control, name: 'soldOn' });
  const validSale = saleSchema.safeParse(watch()).data;
  const isPrefilledWithEstimate =
    !savedFlip.locked && savedFlip.feesGBP === null;
  const fieldProps = {
    control,
    style: [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }],
  };

  const handleSalePriceChange = (text: string) => {
    const soldGBP = parseAmount(text);
    if (
      isPrefilledWithEstimate &&
      !hasEnteredFees &&
      snapshot.feeRate &&
      soldGBP !== null
    ) {
      const feesText = formatAmountInput(
        estimateFees(soldGBP, snapshot.feeRate),
      );
      setValue('feesGBP', feesText, { shouldDirty: true });
    }
  };

  const handleSave = handleSubmit(sale =>
    update.mutate(
      { status: 'sold', ...sale },
      { onSuccess: () => showToast('success', 'Sale saved') },
    ),
  );

  return (
    <RecordFormScreen
      title={SALE_FORM_TITLE}
      item={{
        title: savedFlip.title,
        caption: `Estimated profit ${formatInlineProfit(snapshot.profitGBP)}`,
        photoUrl: savedFlip.listingSnapshot?.photoUrl ?? null,
      }}
      submitLabel="Save sale"
      mutation={update}
      isDirty={formState.isDirty}
      onSubmit={handleSave}
    >
      <View style={styles.fields}>
        <FormAmountField
          {...fieldProps}
          name="soldGBP"
          label="Sale price"
          onChangeText={handleSalePriceChange}
        />
        <FormAmountField {...fieldProps} name="paidGBP" label="Price paid" />
        <FormAmountField
          {...fieldProps}
          name="feesGBP"
          label="Fees"
          onChangeText={() => setHasEnteredFees(true)}
        />
        <FormAmountField {...fieldProps} name="postageGBP" label="Postage" />
      </View>
      <Note icon="information-circle-outline">
        {isPrefilledWithEstimate
          ? 'We started you off with our estimates. Change them to match your sale.'
          : 'Enter 0 for fees or postage if you paid none.'}
      </Note>
      <DateField
        label="Date sold"
        mode="date"
        value={soldOn.field.value}
        maximumDate={new Date()}
        error={soldOn.fieldState.error?.message}
        onChange={soldOn.field.onChange}
      />
      <Panel>
        <TotalRow label="Your profit">
          <ProfitText
            variant="title"
            profitGBP={validSale ? calculateSaleProfit(validSale) : null}
          />
        </TotalRow>
      </Panel>
    </RecordFormScreen>
  );
};

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.lg,
  },
  field: { flexGrow: 1, flexShrink: 1 },
});
