import { hashKey } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { FiltersSheet } from '../../components/filters/FiltersSheet';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAccount } from '../../libs/hooks/useAccount';
import { useAndroidBack } from '../../libs/hooks/useAndroidBack';
import { getErrorCode } from '../../libs/utils/error.utils';
import { queryKeys } from '../../services/query-keys';
import type { TabScreenProps } from '../../types/navigation.types';
import { DeckContent } from './DeckContent';
import { FilterPills } from './FilterPills';
import { useDeck } from './useDeck';
import { useDeckSelection } from './useDeckSelection';

export const DeckScreen = ({ navigation, route }: TabScreenProps<'Deck'>) => {
  const { isSubscriber, locationStatus } = useAccount();
  const selection = useDeckSelection(route.params);
  const deck = useDeck(selection.params);
  const [isEditingFilters, setIsEditingFilters] = useState(false);
  const filters = deck.firstPage?.filters ?? selection.filters;
  const isSearch = selection.params.search !== undefined;
  const isSearchDeleted =
    isSearch && getErrorCode(deck.query.error) === 'not_found';

  const handleCloseSearch = useCallback(
    () => navigation.setParams({ searchId: undefined }),
    [navigation],
  );

  useAndroidBack(isSearch ? handleCloseSearch : undefined);

  useEffect(() => {
    if (isSearchDeleted) {
      handleCloseSearch();
    }
  }, [handleCloseSearch, isSearchDeleted]);

  const handleEditFilters = () => {
    if (isSubscriber) {
      setIsEditingFilters(true);
    } else {
      navigation.navigate('Paywall', { reason: 'upgrade' });
    }
  };

  const header = (
    <Header
      title={
        deck.firstPage?.filters.name ??
        (isSearch ? 'Your search' : 'Best nearby')
      }
      closeLabel="Back to Best nearby"
      onClose={isSearch ? handleCloseSearch : undefined}
      onSettings={() => navigation.navigate('Settings')}
    />
  );

  if (locationStatus === 'outside_uk') {
    return (
      <Screen header={header}>
        <StateView
          icon="earth-outline"
          title="UK only"
          message="You seem to be outside the UK, and Quidflip only covers UK listings. Your saved flips are still here."
          action={{
            label: 'Enter a UK postcode',
            onPress: () =>
              navigation.navigate('Location', { reason: 'outside_uk' }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <FilterPills
        filters={filters}
        allowance={deck.allowance}
        isLocked={!isSubscriber}
        isLoading={deck.query.isFetching}
        onPress={handleEditFilters}
      />
      {/* Each search and filter has its own top card and undo history. */}
      <DeckContent
        key={hashKey(queryKeys.deck(selection.params))}
        deck={deck}
        onEditFilters={handleEditFilters}
      />
      {filters && (
        <FiltersSheet
          visible={isEditingFilters && isSubscriber}
          filters={filters}
          minProfitHint={
            isSearch
              ? '£0 shows every match, even at a loss.'
              : 'Best nearby starts at £5.'
          }
          onApply={selection.setFilters}
          onClose={() => setIsEditingFilters(false)}
        />
      )}
    </Screen>
  );
};
