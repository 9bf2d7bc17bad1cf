import type { RootScreenProps } from '../../types/navigation.types';
import { ListingDetail } from './ListingDetail';
import { SavedFlipDetail } from './SavedFlipDetail';

export const CardDetailScreen = ({
  route: { params },
}: RootScreenProps<'CardDetail'>) =>
  'listingId' in params ? (
    <ListingDetail listingId={params.listingId} />
  ) : (
    <SavedFlipDetail savedFlipId={params.savedFlipId} />
  );
