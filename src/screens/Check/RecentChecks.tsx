import { StyleSheet } from 'react-native';

import type { CheckResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Note } from '../../components/flip/Note';
import { Section } from '../../components/flip/Section';
import { IconBadge } from '../../components/IconBadge';
import { LoadingView } from '../../components/LoadingView';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { useRecentChecks } from '../../libs/hooks/useChecks';
import { radii, spacing } from '../../libs/theme';
import { RecentCheckRow } from './RecentCheckRow';

interface RecentChecksProps {
  onSelect: (check: CheckResponse) => void;
}

export const RecentChecks = ({ onSelect }: RecentChecksProps) => {
  const { data, isError, isFetching, isLoading, isPaused, refetch } =
    useRecentChecks();
  return (
    <Section title="Recent checks">
      {isLoading && (
        <LoadingView label="Loading recent checks" style={styles.skeleton}>
          <Skeleton height={64} radius={radii.panel} />
          <Skeleton height={64} radius={radii.panel} />
        </LoadingView>
      )}
      {isError && (
        <Banner
          icon="alert-circle-outline"
          message="Couldn't load your recent checks"
          action={{
            label: 'Retry',
            loading: isFetching,
            onPress: () => refetch(),
          }}
        />
      )}
      {isPaused && !data && (
        <Note icon="cloud-offline-outline">
          These will load as soon as you're back online.
        </Note>
      )}
      {data?.items.length === 0 && (
        <Panel style={styles.empty}>
          <IconBadge icon="pricetag-outline" size={56} />
          <AppText variant="subhead" color="textSecondary" align="center">
            Spotted something at a car boot sale? Type its name and price to see
            what you'd make.
          </AppText>
        </Panel>
      )}
      {data?.items.map(check => (
        <RecentCheckRow
          key={check.id}
          check={check}
          onPress={() => onSelect(check)}
        />
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  empty: { gap: spacing.md, padding: spacing.xxl },
});
