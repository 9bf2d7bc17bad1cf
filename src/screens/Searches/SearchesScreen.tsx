import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { SearchResponse } from '../../api';
import { Button } from '../../components/Button';
import { DeleteSearchDialog } from '../../components/DeleteSearchDialog';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { LockedView } from '../../components/LockedView';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAccount } from '../../libs/hooks/useAccount';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useSearches } from '../../libs/hooks/useSearches';
import { spacing } from '../../libs/theme';
import { getErrorMessage } from '../../libs/utils/error.utils';
import type { TabScreenProps } from '../../types/navigation.types';
import { PausedSearchRow } from './PausedSearchRow';
import { SearchesSkeleton } from './SearchesSkeleton';
import { SearchRow } from './SearchRow';
import { UpgradePanel } from './UpgradePanel';

const BENEFITS = [
  'Any item, at any radius',
  'Set your minimum profit',
  'Email alerts for new flips',
];

export const SearchesScreen = ({ navigation }: TabScreenProps<'Searches'>) => {
  const { account, isSubscriber } = useAccount();
  const isOffline = useIsOffline();
  const { data: searches, error, isFetching, refetch } = useSearches();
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
      return error || isOffline ? (
        <ErrorState
          title="Your searches didn't load"
          message={getErrorMessage(error)}
          isOffline={isOffline}
          onRetry={refetch}
        />
      ) : (
        <SearchesSkeleton />
      );
    }
    if (searches.length === 0) {
      return (
        <StateView
          icon="search-outline"
          title="What do you like to flip?"
          message="Save a search, like “PS5” or “Makita drill”, and see which listings make money."
          action={{ label: 'New search', icon: 'add', onPress: handleCreate }}
        />
      );
    }
    if (!isSubscriber) {
      return (
        <ScrollView contentContainerStyle={styles.list}>
          <UpgradePanel onUpgrade={handleUpgrade} />
          {searches.map(search => (
            <PausedSearchRow
              key={search.id}
              search={search}
              onDelete={() => setSearchToDelete(search)}
            />
          ))}
        </ScrollView>
      );
    }
    return (
      <ScrollView contentContainerStyle={styles.list}>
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
      </ScrollView>
    );
  };

  const hasSearches = Boolean(searches?.length);
  return (
    <Screen
      header={
        <Header
          title="Searches"
          onSettings={() => navigation.navigate('Settings')}
        />
      }
    >
      {hasSearches && isOffline && <OfflineBanner />}
      {hasSearches && !isOffline && error && (
        <OfflineBanner
          message="We couldn't refresh your searches"
          action={{
            label: 'Retry',
            loading: isFetching,
            onPress: () => refetch(),
          }}
        />
      )}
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

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
