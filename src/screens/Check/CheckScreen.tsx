import { Header } from '../../components/Header';
import { LockedView } from '../../components/LockedView';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../libs/hooks/useAccount';
import type { TabScreenProps } from '../../types/navigation.types';
import { CheckForm } from './CheckForm';

const BENEFITS = [
  'Profit after fees and postage',
  'What it really sells for',
  'The most you can pay',
];

export const CheckScreen = ({ navigation }: TabScreenProps<'Check'>) => {
  const { isSubscriber } = useAccount();
  return (
    <Screen
      header={
        <Header
          title="Check a price"
          onSettings={() => navigation.navigate('Settings')}
        />
      }
    >
      {isSubscriber ? (
        <CheckForm />
      ) : (
        <LockedView
          icon="pricetag-outline"
          title="Know before you buy"
          message="At a car boot sale or a charity shop? With Plus, type any item and its price to see what you'd make."
          benefits={BENEFITS}
          onUpgrade={() =>
            navigation.navigate('Paywall', { reason: 'upgrade' })
          }
        />
      )}
    </Screen>
  );
};
