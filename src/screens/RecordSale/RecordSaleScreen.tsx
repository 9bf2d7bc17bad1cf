import { RecordFallbackScreen } from '../../components/flip/RecordFormScreen';
import { useSavedFlip } from '../../libs/hooks/useSavedFlip';
import type { RootScreenProps } from '../../types/navigation.types';
import { SALE_FORM_TITLE, SaleForm } from './SaleForm';

export const RecordSaleScreen = ({ route }: RootScreenProps<'RecordSale'>) => {
  const { savedFlip, query } = useSavedFlip(route.params.savedFlipId);
  return savedFlip ? (
    <SaleForm savedFlip={savedFlip} />
  ) : (
    <RecordFallbackScreen title={SALE_FORM_TITLE} query={query} />
  );
};
