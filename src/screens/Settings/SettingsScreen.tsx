import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { AccountResponse } from '../../api';
import { Header } from '../../components/Header';
import { LinkRow } from '../../components/LinkRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../libs/hooks/useAccount';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useLegalLinks } from '../../libs/hooks/useLegalLinks';
import { useServices } from '../../libs/hooks/useServices';
import { ESTIMATE_NOTICE, NON_AFFILIATION_NOTICE } from '../../libs/notices';
import { spacing } from '../../libs/theme';
import { formatRadius } from '../../libs/utils/filter.utils';
import { showToast } from '../../libs/utils/toast.utils';
import type { RootScreenProps } from '../../types/navigation.types';
import { DefaultRadiusSheet } from './DefaultRadiusSheet';
import { DeleteAccountRow } from './DeleteAccountRow';
import { PlanPanel } from './PlanPanel';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';

const FREE_RADIUS_MILES = 10;

const describeLocation = (location: AccountResponse['location']): string => {
  if (location === null) {
    return 'Not set';
  }
  return location.source === 'postcode'
    ? `Postcode ${location.postcode}`
    : "This phone's location";
};

export const SettingsScreen = ({ navigation }: RootScreenProps<'Settings'>) => {
  const { account, isSubscriber } = useAccount();
  const { billing } = useServices();
  const isOffline = useIsOffline();
  const legalLinks = useLegalLinks();
  const [isEditingRadius, setIsEditingRadius] = useState(false);

  const handleUpgrade = () =>
    navigation.navigate('Paywall', { reason: 'upgrade' });

  const handleManageSubscription = () =>
    Linking.openURL(billing.manageUrl()).catch(() =>
      showToast('error', "We couldn't open the store."),
    );

  return (
    <Screen
      scrollable
      contentStyle={styles.content}
      header={
        <>
          <Header title="Settings" onBack={navigation.goBack} />
          {isOffline && (
            <OfflineBanner message="Offline — connect to make changes" />
          )}
        </>
      }
    >
      <PlanPanel
        entitlement={account.entitlement}
        isSubscriber={isSubscriber}
        onUpgrade={handleUpgrade}
      />
      <SettingsSection title="Location">
        <SettingsRow
          icon="location-outline"
          label="Find flips near"
          description={describeLocation(account.location)}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('Location', { reason: 'change' })}
        />
        <SettingsRow
          icon="locate-outline"
          label="Default radius"
          value={formatRadius(
            isSubscriber ? account.defaultRadiusMiles : FREE_RADIUS_MILES,
          )}
          trailingIcon={isSubscriber ? 'chevron-forward' : 'lock-closed'}
          onPress={
            isSubscriber ? () => setIsEditingRadius(true) : handleUpgrade
          }
        />
      </SettingsSection>
      <SettingsSection title="Account">
        <SettingsRow
          icon="person-outline"
          label="Signed in as"
          description={account.email}
        />
        <SettingsRow
          icon="card-outline"
          label="Manage subscription"
          trailingIcon="open-outline"
          onPress={handleManageSubscription}
        />
        <SignOutRow />
        <DeleteAccountRow />
      </SettingsSection>
      <SettingsSection title="Good to know">
        <SettingsRow
          icon="eye-outline"
          label="Check before you buy"
          description={ESTIMATE_NOTICE}
        />
        <SettingsRow
          icon="information-circle-outline"
          label="We're independent"
          description={NON_AFFILIATION_NOTICE}
        />
      </SettingsSection>
      <LinkRow links={legalLinks} />
      {isEditingRadius && (
        <DefaultRadiusSheet
          radiusMiles={account.defaultRadiusMiles}
          onClose={() => setIsEditingRadius(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.lg },
});
