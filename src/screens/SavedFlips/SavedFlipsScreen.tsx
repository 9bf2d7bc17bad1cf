import { useMemo, useState } from 'react';

import type { FlipStatus } from '../../api';
import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import { StateView } from '../../components/StateView';
import { useSavedFlips } from '../../libs/hooks/useSavedFlips';
import { STATUS_LABELS } from '../../libs/utils/saved-flip.utils';
import type { TabScreenProps } from '../../types/navigation.types';
import { SavedFlipList } from './SavedFlipList';
import { SavedFlipsSkeleton } from './SavedFlipsSkeleton';
import { StatusFilter } from './StatusFilter';
import { TaxYearBanner } from './TaxYearBanner';

export const SavedFlipsScreen = ({
  navigation,
}: TabScreenProps<'SavedFlips'>) => {
  const [status, setStatus] = useState<FlipStatus | null>(null);
  const { savedFlips: unfilteredFlips } = useSavedFlips(null);
  const { savedFlips, query } = useSavedFlips(status);

  // Until a filter has loaded, and offline, it shows the matches among the cached flips.
  const visibleFlips = useMemo(
    () =>
      query.data || status === null
        ? savedFlips
        : unfilteredFlips.filter(flip => flip.status === status),
    [query.data, savedFlips, status, unfilteredFlips],
  );
  const hasContent = query.data !== undefined || visibleFlips.length > 0;

  const emptyState = status ? (
    <StateView
      icon="funnel-outline"
      title={`Nothing marked ${STATUS_LABELS[status].toLowerCase()}`}
      message="Tap the status on a flip to change it."
      secondaryAction={{
        label: 'Show all flips',
        onPress: () => setStatus(null),
      }}
    />
  ) : (
    <StateView
      icon="bookmark-outline"
      title="Nothing saved yet"
      message="Swipe right on a flip to keep it here."
      action={{
        label: 'Find flips',
        onPress: () => navigation.navigate('Deck'),
      }}
    />
  );

  return (
    <Screen
      header={
        <Header
          title="Saved flips"
          onSettings={() => navigation.navigate('Settings')}
        />
      }
    >
      {hasContent && !query.isFetchNextPageError && (
        <StaleDataBanner query={query} />
      )}
      <SavedFlipList
        savedFlips={visibleFlips}
        query={query}
        header={
          unfilteredFlips.length > 0 || status ? (
            <>
              <TaxYearBanner />
              <StatusFilter status={status} onChange={setStatus} />
            </>
          ) : null
        }
        emptyState={
          hasContent ? (
            emptyState
          ) : (
            <QueryFallback
              query={query}
              skeleton={<SavedFlipsSkeleton rowCount={4} />}
            />
          )
        }
      />
    </Screen>
  );
};
