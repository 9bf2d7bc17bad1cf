import { useSavedFlip } from '../../libs/hooks/useSavedFlip';
import { isUnavailable } from '../../libs/utils/saved-flip.utils';
import { DetailFallback } from './DetailFallback';
import { DetailLayout } from './DetailLayout';
import { PriceChangePanel } from './PriceChangePanel';
import { SavedFlipActions } from './SavedFlipActions';
import { SavedFlipRecord } from './SavedFlipRecord';
import { UnavailableBanner } from './UnavailableBanner';
import { UnlockPrompt } from './UnlockPrompt';

interface SavedFlipDetailProps {
  savedFlipId: string;
}

export const SavedFlipDetail = ({ savedFlipId }: SavedFlipDetailProps) => {
  const { savedFlip, query } = useSavedFlip(savedFlipId);
  if (!savedFlip) {
    return <DetailFallback query={query} />;
  }

  const hasLiveListing = savedFlip.currentAskingGBP !== null;
  return (
    <DetailLayout
      title={savedFlip.title}
      listing={savedFlip.listingSnapshot}
      distanceMiles={savedFlip.distanceMiles}
      valuation={savedFlip.snapshot}
      query={query}
      unlockPrompt={
        savedFlip.locked && (
          <UnlockPrompt
            listingId={hasLiveListing ? savedFlip.listingId : null}
          />
        )
      }
      actions={
        <SavedFlipActions savedFlip={savedFlip} canMessage={hasLiveListing} />
      }
    >
      {isUnavailable(savedFlip) && <UnavailableBanner />}
      <PriceChangePanel savedFlip={savedFlip} />
      <SavedFlipRecord savedFlip={savedFlip} />
    </DetailLayout>
  );
};
