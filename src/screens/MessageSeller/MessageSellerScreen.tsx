import { StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { LoadingView } from '../../components/LoadingView';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { radii, spacing } from '../../libs/theme';
import { UNAVAILABLE_LABEL } from '../../libs/utils/saved-flip.utils';
import type { RootScreenProps } from '../../types/navigation.types';
import { MessageComposer } from './MessageComposer';
import { useMessageSubject } from './useMessageSubject';

export const MessageSellerScreen = ({
  navigation,
  route,
}: RootScreenProps<'MessageSeller'>) => {
  const { subject, query } = useMessageSubject(route.params);
  const header = <Header title="Message seller" onClose={navigation.goBack} />;

  if (subject) {
    return <MessageComposer header={header} subject={subject} />;
  }
  return (
    <Screen header={header}>
      {subject === null ? (
        <StateView
          icon="eye-off-outline"
          title={UNAVAILABLE_LABEL}
          message="This listing has been taken down, so you can't message the seller."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={
            <LoadingView label="Loading" style={styles.skeleton}>
              <Skeleton height={150} radius={radii.panel} />
              <Skeleton height={52} radius={radii.panel} />
              <Skeleton height={80} radius={radii.panel} />
            </LoadingView>
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, padding: spacing.xl },
});
