import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { SavedFlipResponse } from '../../api';
import { Button } from '../../components/Button';
import { DeleteFlipDialog } from '../../components/flip/DeleteFlipDialog';
import { IconButton } from '../../components/IconButton';
import { useSavedFlipDeletion } from '../../libs/hooks/useSavedFlipDeletion';
import { isPurchased } from '../../libs/utils/saved-flip.utils';
import { MessageSellerButton } from './MessageSellerButton';

interface SavedFlipActionsProps {
  savedFlip: SavedFlipResponse;
  canMessage: boolean;
}

export const SavedFlipActions = ({
  savedFlip,
  canMessage,
}: SavedFlipActionsProps) => {
  const navigation = useNavigation();
  const deletion = useSavedFlipDeletion(savedFlip, navigation.goBack);
  const { id: savedFlipId, status } = savedFlip;

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete"
        variant="outline"
        size={48}
        loading={deletion.isDeleting}
        onPress={deletion.requestDeletion}
      />
      {status !== 'sold' && (
        <IconButton
          icon={status === 'bought' ? 'create-outline' : 'bag-check-outline'}
          label={status === 'bought' ? 'Edit purchase' : 'Record as bought'}
          variant="outline"
          size={48}
          onPress={() => navigation.navigate('RecordPurchase', { savedFlipId })}
        />
      )}
      {isPurchased(savedFlip) ? (
        <Button
          label={status === 'sold' ? 'Edit sale' : 'Record sale'}
          icon={status === 'sold' ? 'create-outline' : 'cash-outline'}
          onPress={() => navigation.navigate('RecordSale', { savedFlipId })}
          style={styles.mainAction}
        />
      ) : (
        <MessageSellerButton flip={{ savedFlipId }} disabled={!canMessage} />
      )}
      <DeleteFlipDialog title={savedFlip.title} deletion={deletion} />
    </>
  );
};

const styles = StyleSheet.create({
  mainAction: { flex: 1 },
});
