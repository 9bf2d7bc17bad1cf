import { Banner } from '../../components/Banner';
import {
  isWithdrawnCardError,
  useCardDetail,
} from '../../libs/hooks/useCardDetail';
import { getErrorCode } from '../../libs/utils/error.utils';
import { CardActions } from './CardActions';
import { DetailFallback } from './DetailFallback';
import { DetailLayout } from './DetailLayout';
import { UnavailableBanner } from './UnavailableBanner';
import { UnlockPrompt } from './UnlockPrompt';

interface ListingDetailProps {
  listingId: string;
}

export const ListingDetail = ({ listingId }: ListingDetailProps) => {
  const { card, query } = useCardDetail(listingId);
  const isRefused =
    isWithdrawnCardError(query.error) ||
    getErrorCode(query.error) === 'daily_limit_reached';
  if (!card || isRefused) {
    return <DetailFallback query={query} />;
  }

  return (
    <DetailLayout
      title={card.listing.title}
      listing={card.listing}
      distanceMiles={card.distanceMiles}
      valuation={card.valuation}
      query={query}
      unlockPrompt={
        card.locked && (
          <UnlockPrompt listingId={card.available ? listingId : null} />
        )
      }
      actions={<CardActions card={card} />}
    >
      {!card.available && <UnavailableBanner />}
      {card.available && card.isValuationOutdated && (
        <Banner
          icon="time-outline"
          message="We can't price this listing any more. These are its last figures."
        />
      )}
    </DetailLayout>
  );
};
