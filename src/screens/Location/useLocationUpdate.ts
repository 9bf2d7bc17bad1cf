import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { setLocation, type SetLocationData } from '../../api';
import { useApiClient } from '../../libs/hooks/useApiClient';
import { useServices } from '../../libs/hooks/useServices';
import { useSetAccount } from '../../libs/hooks/useSetAccount';

export type DeviceLocationOutcome =
  | 'saved'
  | 'denied'
  | 'blocked'
  | 'position_unavailable';

interface LocationUpdateOptions {
  onSaved: () => void;
  onDeviceFailure: () => void;
}

interface LocationUpdates {
  deviceUpdate: UseMutationResult<DeviceLocationOutcome, Error, void>;
  postcodeUpdate: UseMutationResult<void, Error, string>;
}

export const useLocationUpdate = ({
  onSaved,
  onDeviceFailure,
}: LocationUpdateOptions): LocationUpdates => {
  const client = useApiClient();
  const { location } = useServices();
  const { setAccount } = useSetAccount();

  const saveLocation = async (body: SetLocationData['body']): Promise<void> => {
    setAccount((await setLocation({ client, body })).data);
  };

  const deviceUpdate = useMutation({
    mutationFn: async (): Promise<DeviceLocationOutcome> => {
      const permission = await location.requestPermission();
      if (permission !== 'granted') {
        return permission;
      }
      const position = await location.getCurrentPosition().catch(() => null);
      if (position === null) {
        return 'position_unavailable';
      }
      await saveLocation(position);
      return 'saved';
    },
    onSettled: outcome => (outcome === 'saved' ? onSaved() : onDeviceFailure()),
  });

  const postcodeUpdate = useMutation({
    mutationFn: (postcode: string) => saveLocation({ postcode }),
    onSuccess: onSaved,
  });

  return { deviceUpdate, postcodeUpdate };
};
