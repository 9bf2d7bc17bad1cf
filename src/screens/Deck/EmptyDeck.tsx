import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import type { Allowance, DeckResponse } from '../../api';
import type { ButtonProps } from '../../components/Button';
import { StateView } from '../../components/StateView';
import { useAccount } from '../../libs/hooks/useAccount';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useUnlockFlip } from '../../libs/hooks/useUnlockFlip';
import { useTheme } from '../../libs/theme';
import type { TabScreenProps } from '../../types/navigation.types';

interface EmptyDeckProps {
  page: DeckResponse;
  allowance: Allowance | null;
  isFetching: boolean;
  onRefetch: () => void;
  onEditFilters: () => void;
}

/** Says why a loaded deck has no cards, and what to do next. */
export const EmptyDeck = ({
  page,
  allowance,
  isFetching,
  onRefetch,
  onEditFilters,
}: EmptyDeckProps) => {
  const { hasNextFlip, isRefreshing, filters } = page;
  const navigation = useNavigation<TabScreenProps<'Deck'>['navigation']>();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { account, isSubscriber } = useAccount();
  const { unlockFlip, isUnlocking } = useUnlockFlip();

  if (allowance?.remaining === 0) {
    const revealAction: ButtonProps = {
      label:
        account.entitlement.unlockCredits > 0
          ? 'Use a credit for one more flip'
          : 'Unlock one more flip',
      loading: isUnlocking || isFetching,
      onPress: () => unlockFlip(null),
    };
    return (
      <StateView
        icon="hourglass-outline"
        title={`You've seen today's ${allowance.limit} flips`}
        message={`You get ${allowance.limit} more at midnight. Plus has no daily limit.`}
        action={{
          label: 'See Plus',
          onPress: () =>
            navigation.navigate('Paywall', {
              reason: 'daily_limit',
              hasNextFlip,
            }),
        }}
        secondaryAction={hasNextFlip ? revealAction : undefined}
      />
    );
  }

  if (isRefreshing) {
    return (
      <StateView
        icon="compass-outline"
        title="Finding flips near you"
        message="We're comparing local listings with recent sales. This won't take long."
      >
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.accent}
          animating={!isOffline}
        />
      </StateView>
    );
  }

  const getNextStep = (): ButtonProps => {
    if (!isSubscriber) {
      return {
        label: 'See Plus',
        onPress: () => navigation.navigate('Paywall', { reason: 'upgrade' }),
      };
    }
    return filters.radiusMiles === null
      ? {
          label: 'Try a search',
          onPress: () => navigation.navigate('Searches'),
        }
      : { label: 'Widen the radius', onPress: () => onEditFilters() };
  };

  return (
    <StateView
      icon="checkmark-done-outline"
      title="No more flips here — widen the radius or try a search"
      message={
        isSubscriber
          ? 'New listings arrive all day, so check back soon.'
          : "New listings arrive all day. Plus looks as far as you'll travel."
      }
      action={getNextStep()}
      secondaryAction={{
        label: 'Check again',
        loading: isFetching,
        disabled: isOffline,
        onPress: () => onRefetch(),
      }}
    />
  );
};
