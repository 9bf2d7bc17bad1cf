import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { spacing } from '../../libs/theme';
import { getErrorMessage, isRefusal } from '../../libs/utils/error.utils';

const MESSAGES_BY_CODE = {
  invalid_offer: 'The asking price has dropped below your offer.',
  invalid_collection_time: "Check the collection time and your phone's date.",
};

interface MessageActionsProps {
  isCopied: boolean;
  isOffline: boolean;
  isContacting: boolean;
  contactError: Error | null;
  onCopy: () => void;
  onOpen: () => void;
  onOpenAnyway: () => void;
}

export const MessageActions = ({
  isCopied,
  isOffline,
  isContacting,
  contactError,
  onCopy,
  onOpen,
  onOpenAnyway,
}: MessageActionsProps) => {
  const errorMessage =
    contactError && getErrorMessage(contactError, MESSAGES_BY_CODE);
  return (
    <>
      <ErrorText
        message={errorMessage && `Your offer wasn't saved. ${errorMessage}`}
        align="center"
        style={styles.error}
      />
      <View style={styles.buttons}>
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          variant="secondary"
          onPress={() => onCopy()}
          style={styles.copy}
        />
        <Button
          label="Open listing"
          icon="open-outline"
          disabled={isOffline}
          loading={isContacting}
          onPress={() => onOpen()}
          style={styles.open}
        />
      </View>
      {contactError && !isRefusal(contactError) && (
        <Button
          label="Open it anyway"
          variant="text"
          size="small"
          onPress={onOpenAnyway}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  error: { marginBottom: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  copy: { flexGrow: 1, minWidth: '40%' },
  open: { flexGrow: 3 },
});
