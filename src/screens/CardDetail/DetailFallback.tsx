import { useNavigation } from '@react-navigation/native';

import { ReportSkeleton } from '../../components/flip/report/ReportSkeleton';
import { Header } from '../../components/Header';
import {
  QueryFallback,
  type RefetchableQuery,
} from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { isWithdrawnCardError } from '../../libs/hooks/useCardDetail';
import { getErrorCode, getErrorMessage } from '../../libs/utils/error.utils';

interface DetailFallbackProps {
  query: RefetchableQuery;
}

const FallbackContent = ({ query }: DetailFallbackProps) => {
  const navigation = useNavigation();
  if (getErrorCode(query.error) === 'daily_limit_reached') {
    return (
      <StateView
        icon="lock-closed-outline"
        title="That's all your free flips for today"
        message="You get more at midnight, or keep going with Quidflip Plus."
        action={{
          label: 'See Plus',
          onPress: () => navigation.navigate('Paywall', { reason: 'upgrade' }),
        }}
      />
    );
  }
  if (isWithdrawnCardError(query.error)) {
    return (
      <StateView
        icon="eye-off-outline"
        title="This flip has gone"
        message={getErrorMessage(query.error)}
        action={{ label: 'Back to flips', onPress: () => navigation.goBack() }}
      />
    );
  }
  return <QueryFallback query={query} skeleton={<ReportSkeleton />} />;
};

/** Replaces Card detail while there is no card to show. */
export const DetailFallback = ({ query }: DetailFallbackProps) => {
  const navigation = useNavigation();
  return (
    <Screen header={<Header onBack={navigation.goBack} />}>
      <FallbackContent query={query} />
    </Screen>
  );
};
