import type {
  Card,
  CardDetail,
  ListingResponse,
  SavedFlipResponse,
  ValuationResponse,
} from '../../api';
import type { RefetchableQuery } from '../../components/QueryFallback';
import { useCardDetail } from '../../libs/hooks/useCardDetail';
import { useSavedFlip } from '../../libs/hooks/useSavedFlip';
import type { FlipReference } from '../../types/navigation.types';

export interface MessageSubject {
  /** With the current asking price. */
  listing: ListingResponse;
  valuation: ValuationResponse;
  unsavedCard: Card | null;
  previousOfferGBP: number | null;
  previousCollectAt: string | null;
}

interface MessageSubjectState {
  /** Undefined until it has loaded, and null for a removed listing. */
  subject: MessageSubject | null | undefined;
  query: RefetchableQuery;
}

const buildCardSubject = (card: CardDetail): MessageSubject | null =>
  card.available
    ? {
        listing: card.listing,
        valuation: card.valuation,
        unsavedCard: card.savedFlipId ? null : card,
        previousOfferGBP: null,
        previousCollectAt: null,
      }
    : null;

const buildSavedFlipSubject = (
  flip: SavedFlipResponse,
): MessageSubject | null =>
  flip.listingSnapshot && flip.currentAskingGBP !== null
    ? {
        listing: { ...flip.listingSnapshot, askingGBP: flip.currentAskingGBP },
        valuation: flip.snapshot,
        unsavedCard: null,
        previousOfferGBP: flip.offerGBP,
        previousCollectAt: flip.collectAt,
      }
    : null;

export const useMessageSubject = (flip: FlipReference): MessageSubjectState => {
  const isCard = 'listingId' in flip;
  const { card, query: cardQuery } = useCardDetail(
    isCard ? flip.listingId : null,
  );
  const { savedFlip, query: savedFlipQuery } = useSavedFlip(
    isCard ? null : flip.savedFlipId,
  );

  return isCard
    ? { subject: card && buildCardSubject(card), query: cardQuery }
    : {
        subject: savedFlip && buildSavedFlipSubject(savedFlip),
        query: savedFlipQuery,
      };
};
