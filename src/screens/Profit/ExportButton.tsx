import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { exportProfitRecords } from '../../api';
import { Button, type ButtonProps } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useApiClient } from '../../libs/hooks/useApiClient';
import { spacing } from '../../libs/theme';
import { getErrorMessage } from '../../libs/utils/error.utils';
import { showToast } from '../../libs/utils/toast.utils';

const MESSAGES_BY_CODE = {
  no_records: 'Nothing to send yet. Mark a flip as bought or sold first.',
  mail_unavailable: "We couldn't send the email. Please try again soon.",
  email_refused: 'Your email provider turned the message away.',
  rate_limited:
    "You've asked for a few already. Check your inbox, or try again in an hour.",
};

export const ExportButton = ({ variant }: Pick<ButtonProps, 'variant'>) => {
  const client = useApiClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => (await exportProfitRecords({ client })).data,
    onSuccess: ({ email }) =>
      showToast('success', `Spreadsheet sent to ${email}`),
  });

  return (
    <>
      <ErrorText
        message={error && getErrorMessage(error, MESSAGES_BY_CODE)}
        align="center"
        style={styles.error}
      />
      <Button
        label="Email my records (CSV)"
        icon="mail-outline"
        variant={variant}
        loading={isPending}
        onPress={() => mutate()}
      />
    </>
  );
};

const styles = StyleSheet.create({
  error: { marginBottom: spacing.xs },
});
