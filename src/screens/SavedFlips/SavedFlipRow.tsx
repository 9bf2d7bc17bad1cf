import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SavedFlipResponse } from '../../api';
import { Button } from '../../components/Button';
import { DeleteFlipDialog } from '../../components/flip/DeleteFlipDialog';
import { StatusSheet } from '../../components/flip/StatusSheet';
import { useSavedFlipDeletion } from '../../libs/hooks/useSavedFlipDeletion';
import { radii, spacing } from '../../libs/theme';
import { SavedFlipCard } from './SavedFlipCard';

interface SavedFlipRowProps {
  savedFlip: SavedFlipResponse;
}

/** Adds swipe to delete to a saved flip's card. */
export const SavedFlipRow = memo(({ savedFlip }: SavedFlipRowProps) => {
  const navigation = useNavigation();
  const deletion = useSavedFlipDeletion(savedFlip);
  const [isSwiped, setIsSwiped] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (deletion.isConfirming) {
      swipeableRef.current?.close();
    }
  }, [deletion.isConfirming]);

  const handleOpen = () => {
    // The release that ends a drag also counts as a press.
    if (!isSwiped) {
      navigation.navigate('CardDetail', { savedFlipId: savedFlip.id });
    }
  };

  const renderDeleteAction = () => (
    <View
      aria-hidden={!isSwiped}
      style={[styles.action, !isSwiped && styles.hidden]}
    >
      <Button
        label="Delete"
        icon="trash-outline"
        variant="destructive"
        loading={deletion.isDeleting}
        onPress={deletion.requestDeletion}
        style={styles.deleteButton}
      />
    </View>
  );

  return (
    <View style={styles.row}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        containerStyle={styles.swipeable}
      >
        <SavedFlipCard
          savedFlip={savedFlip}
          onOpen={handleOpen}
          onChangeStatus={() => setIsSheetOpen(true)}
          onDelete={deletion.requestDeletion}
        />
      </Swipeable>
      {isSheetOpen && (
        <StatusSheet
          savedFlip={savedFlip}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <DeleteFlipDialog title={savedFlip.title} deletion={deletion} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  swipeable: { overflow: 'visible' },
  action: { paddingLeft: spacing.sm },
  hidden: { opacity: 0 },
  deleteButton: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
  },
});
