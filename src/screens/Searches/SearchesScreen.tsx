import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { SearchResponse } from '../../api';
import { Button } from '../../components/Button';
import { DeleteSearchDialog } from '../../components/DeleteSearchDialog';
import { Header } from '../../components/Header';
import { LockedView } from '../../components/LockedView';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import { StateView } from '../../components/StateView';
import { useAccount } from '../../libs/hooks/useAccount';
import { useSearches } from '../../libs/hooks/useSearches';
import type { TabScreenProps } from '../../types/navigation.types';
import { PausedSearchRow } from './PausedSearchRow';
import { SearchesSkeleton } from './SearchesSkeleton';
import { SearchList } from './SearchList';
import { SearchRow } from './SearchRow';
import { UpgradePanel } from './UpgradePanel';

const BENEFITS = [
  'Any item, at any radius',
  'Set your minimum profit',
  'Email alerts for new flips',
];

export const SearchesScreen = ({ navigation }: TabScreenProps<'Searches'>) => {
  const { account, isSubscriber } = useAccount();
  const query = useSearches();
  const { data: searches, refetch } = query;
  const [searchToDelete, setSearchToDelete] = useState<SearchResponse>();
  const hasEverSubscribed = account.entitlement.expiresAt !== null;

  // Swiping and running a search change the counts.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  const handleCreate = () => navigation.navigate('SearchEditor');
  const handleUpgrade = () =>
    navigation.navigate('Paywall', { reason: 'upgrade' });

  const renderContent = () => {
    if (!isSubscriber && (searches?.length === 0 || !hasEverSubscribed)) {
      return (
        <LockedView
          icon="search-outline"
          title="Search for what you know"
          message="With Plus, see which listings of any item make money."
          benefits={BENEFITS}
          onUpgrade={handleUpgrade}
        />
      );
    }
    if (!searches) {
      return <QueryFallback query={query} skeleton={<SearchesSkeleton />} />;
    }
    if (searches.length === 0) {
      return (
        <StateView
          icon="search-outline"
          title="What do you like to flip?"
          message="Search for an item, like “PS5”, and see which listings make money."
          action={{ label: 'New search', icon: 'add', onPress: handleCreate }}
        />
      );
    }
    if (!isSubscriber) {
      return (
        <SearchList searchCount={searches.length}>
          <UpgradePanel onUpgrade={handleUpgrade} />
          {searches.map(search => (
            <PausedSearchRow
              key={search.id}
              search={search}
              onDelete={() => setSearchToDelete(search)}
            />
          ))}
        </SearchList>
      );
    }
    return (
      <SearchList searchCount={searches.length}>
        {searches.map(search => (
          <SearchRow
            key={search.id}
            search={search}
            onEdit={() => navigation.navigate('SearchEditor', { search })}
            onRun={() => navigation.navigate('Deck', { searchId: search.id })}
          />
        ))}
        <Button
          label="New search"
          icon="add"
          variant="secondary"
          onPress={handleCreate}
        />
      </SearchList>
    );
  };

  return (
    <Screen
      header={
        <Header
          title="Searches"
          onSettings={() => navigation.navigate('Settings')}
        />
      }
    >
      {searches?.length ? <StaleDataBanner query={query} /> : null}
      {renderContent()}
      {searchToDelete && (
        <DeleteSearchDialog
          search={searchToDelete}
          onDeleted={() => setSearchToDelete(undefined)}
          onCancel={() => setSearchToDelete(undefined)}
        />
      )}
    </Screen>
  );
};
