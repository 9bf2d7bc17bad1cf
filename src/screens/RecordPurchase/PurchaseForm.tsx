import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ValuationResponse } from '../../api';
import { DateField } from '../../components/DateField';
import { TotalRow } from '../../components/flip/AmountRow';
import { ProfitText } from '../../components/flip/ProfitText';
import {
  RecordFormScreen,
  type RecordMutationState,
} from '../../components/flip/RecordFormScreen';
import { FormAmountField } from '../../components/FormAmountField';
import { Panel } from '../../components/Panel';
import {
  createAmountSchema,
  formatAmountInput,
  parseAmount,
} from '../../libs/utils/amount.utils';
import { formatProfitCondition } from '../../libs/utils/issue.utils';
import { formatPrice } from '../../libs/utils/money.utils';
import { calculateProfitAtPrice } from '../../libs/utils/offer.utils';
import {
  parseRecordDate,
  recordDateSchema,
} from '../../libs/utils/record-date.utils';

export const PURCHASE_FORM_TITLE = 'Record purchase';

const purchaseSchema = z.object({
  paidGBP: createAmountSchema(),
  boughtOn: recordDateSchema,
});

interface PurchaseFormProps {
  itemTitle: string;
  photoUrl: string | null;
  valuation: ValuationResponse;
  defaultPaidGBP: number;
  /** Null for today. */
  defaultBoughtOn: string | null;
  mutation: RecordMutationState;
  onSubmit: (purchase: z.output<typeof purchaseSchema>) => void;
}

export const PurchaseForm = ({
  itemTitle,
  photoUrl,
  valuation,
  defaultPaidGBP,
  defaultBoughtOn,
  mutation,
  onSubmit,
}: PurchaseFormProps) => {
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(purchaseSchema),
    values: {
      paidGBP: formatAmountInput(defaultPaidGBP),
      boughtOn: parseRecordDate(defaultBoughtOn),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const boughtOn = useController({ control, name: 'boughtOn' });
  const paidGBP = parseAmount(watch('paidGBP'));
  const caption = `Usually sells for ${formatPrice(valuation.soldMedianGBP)}`;

  return (
    <RecordFormScreen
      title={PURCHASE_FORM_TITLE}
      item={{ title: itemTitle, caption, photoUrl }}
      submitLabel="Save purchase"
      mutation={mutation}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(onSubmit)}
    >
      <FormAmountField control={control} name="paidGBP" label="Price paid" />
      <DateField
        label="Date bought"
        mode="date"
        value={boughtOn.field.value}
        maximumDate={new Date()}
        error={boughtOn.fieldState.error?.message}
        onChange={boughtOn.field.onChange}
      />
      <Panel>
        <TotalRow
          label={`Profit at this price${formatProfitCondition(
            valuation.issues,
          )}`}
        >
          <ProfitText
            variant="title"
            profitGBP={
              paidGBP === null
                ? null
                : calculateProfitAtPrice(valuation, paidGBP)
            }
          />
        </TotalRow>
      </Panel>
    </RecordFormScreen>
  );
};
