import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { updateAccount, type UpdateAccountRequest } from '../../api';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { RadiusPicker } from '../../components/filters/RadiusPicker';
import { useApiClient } from '../../libs/hooks/useApiClient';
import { useSetAccount } from '../../libs/hooks/useSetAccount';
import { spacing } from '../../libs/theme';
import { getErrorMessage } from '../../libs/utils/error.utils';
import { radiusMilesSchema } from '../../libs/utils/filter.utils';

const defaultRadiusSchema = z.object({ defaultRadiusMiles: radiusMilesSchema });

interface DefaultRadiusSheetProps {
  radiusMiles: number;
  onClose: () => void;
}

/** Open while it is mounted. */
export const DefaultRadiusSheet = ({
  radiusMiles,
  onClose,
}: DefaultRadiusSheetProps) => {
  const client = useApiClient();
  const { setAccount } = useSetAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(defaultRadiusSchema),
    defaultValues: { defaultRadiusMiles: String(radiusMiles) },
  });
  const { field, fieldState } = useController({
    control,
    name: 'defaultRadiusMiles',
  });

  const update = useMutation({
    mutationFn: (body: UpdateAccountRequest) => updateAccount({ client, body }),
    onSuccess: response => {
      setAccount(response.data);
      onClose();
    },
  });
  const handleSave = handleSubmit(body => update.mutate(body));

  return (
    <BottomSheet
      visible
      title="Default radius"
      onClose={onClose}
      footer={
        <Button
          label="Save"
          loading={update.isPending}
          onPress={() => handleSave()}
        />
      }
    >
      <AppText variant="subhead" color="textSecondary" style={styles.message}>
        For Best nearby and new searches.
      </AppText>
      <RadiusPicker
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <ErrorText message={update.error && getErrorMessage(update.error)} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  message: { marginBottom: spacing.lg },
});
