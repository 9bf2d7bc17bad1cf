import { RecordFallbackScreen } from '../../components/flip/RecordFormScreen';
import { useCheck, useRecordCheckPurchase } from '../../libs/hooks/useChecks';
import { useSavedFlip } from '../../libs/hooks/useSavedFlip';
import { useUpdateSavedFlip } from '../../libs/hooks/useUpdateSavedFlip';
import { getDefaultPricePaid } from '../../libs/utils/saved-flip.utils';
import { showToast } from '../../libs/utils/toast.utils';
import type { RootScreenProps } from '../../types/navigation.types';
import { PURCHASE_FORM_TITLE, PurchaseForm } from './PurchaseForm';

const SavedFlipPurchase = ({ savedFlipId }: { savedFlipId: string }) => {
  const { savedFlip, query } = useSavedFlip(savedFlipId);
  const update = useUpdateSavedFlip(savedFlipId);
  if (!savedFlip) {
    return <RecordFallbackScreen title={PURCHASE_FORM_TITLE} query={query} />;
  }

  return (
    <PurchaseForm
      itemTitle={savedFlip.title}
      photoUrl={savedFlip.listingSnapshot?.photoUrl ?? null}
      valuation={savedFlip.snapshot}
      defaultPaidGBP={getDefaultPricePaid(savedFlip)}
      defaultBoughtOn={savedFlip.boughtOn}
      mutation={update}
      onSubmit={purchase =>
        update.mutate(
          { status: 'bought', ...purchase },
          { onSuccess: () => showToast('success', 'Purchase saved') },
        )
      }
    />
  );
};

const CheckPurchase = ({ checkId }: { checkId: string }) => {
  const { check, query } = useCheck(checkId);
  const record = useRecordCheckPurchase(checkId);
  if (!check?.valuation) {
    return <RecordFallbackScreen title={PURCHASE_FORM_TITLE} query={query} />;
  }

  return (
    <PurchaseForm
      itemTitle={check.title}
      photoUrl={null}
      valuation={check.valuation}
      defaultPaidGBP={check.askingGBP}
      defaultBoughtOn={null}
      mutation={record}
      onSubmit={purchase =>
        record.mutate(purchase, {
          onSuccess: () => showToast('success', 'Added to Saved flips'),
        })
      }
    />
  );
};

export const RecordPurchaseScreen = ({
  route: { params },
}: RootScreenProps<'RecordPurchase'>) =>
  'checkId' in params ? (
    <CheckPurchase {...params} />
  ) : (
    <SavedFlipPurchase {...params} />
  );
