import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useAccount } from '../../libs/hooks/useAccount';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useServices } from '../../libs/hooks/useServices';
import { showToast } from '../../libs/utils/toast.utils';
import type { RootScreenProps } from '../../types/navigation.types';
import { getPostcodePrompt } from './location-messages';
import { PermissionExplanation } from './PermissionExplanation';
import { PostcodeForm } from './PostcodeForm';
import { useLocationUpdate } from './useLocationUpdate';

export const LocationScreen = ({
  navigation,
  route,
}: RootScreenProps<'Location'>) => {
  const { reason } = route.params;
  const { account } = useAccount();
  const { location, crashReporter } = useServices();
  const isOffline = useIsOffline();
  const [isExplaining, setIsExplaining] = useState(reason === 'missing');
  const isDismissible = reason === 'change' || reason === 'outside_uk';

  const { deviceUpdate, postcodeUpdate } = useLocationUpdate({
    onSaved: () => {
      if (isDismissible && navigation.isFocused()) {
        showToast('success', 'Location updated');
        navigation.goBack();
      }
    },
    onDeviceFailure: () => setIsExplaining(false),
  });
  const { mutate: locateDevice } = deviceUpdate;

  useEffect(() => {
    if (reason === 'missing') {
      location.checkPermission().then(
        permission => permission === 'granted' && locateDevice(),
        error => crashReporter.captureError(error),
      );
    }
  }, [crashReporter, locateDevice, location, reason]);

  const handleOpenSettings = () =>
    location
      .openSettings()
      .catch(() => showToast('error', "We couldn't open your settings."));

  const header = (
    <>
      {isDismissible ? (
        <Header title="Location" onBack={navigation.goBack} />
      ) : (
        <Header onSettings={() => navigation.navigate('Settings')} />
      )}
      {isOffline && <OfflineBanner message="Offline — connect to continue" />}
    </>
  );

  if (isExplaining) {
    return (
      <PermissionExplanation
        header={header}
        isLocating={deviceUpdate.isPending}
        onUseDevice={() => locateDevice()}
        onEnterPostcode={() => setIsExplaining(false)}
      />
    );
  }
  return (
    <PostcodeForm
      header={header}
      prompt={getPostcodePrompt(reason, deviceUpdate.data, deviceUpdate.error)}
      initialPostcode={account.location?.postcode ?? ''}
      update={postcodeUpdate}
    >
      <Button
        label="Use my location"
        icon="navigate-outline"
        variant="text"
        size="small"
        loading={deviceUpdate.isPending}
        onPress={() => locateDevice()}
      />
      {deviceUpdate.data === 'blocked' && (
        <Button
          label="Open phone settings"
          icon="open-outline"
          variant="text"
          size="small"
          onPress={handleOpenSettings}
        />
      )}
    </PostcodeForm>
  );
};
