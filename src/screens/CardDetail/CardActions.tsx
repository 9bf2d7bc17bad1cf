import { useNavigation } from '@react-navigation/native';

import type { CardDetail } from '../../api';
import { IconButton } from '../../components/IconButton';
import { useSwipes } from '../../libs/hooks/useSwipes';
import { showToast } from '../../libs/utils/toast.utils';
import { MessageSellerButton } from './MessageSellerButton';

interface CardActionsProps {
  card: CardDetail;
}

export const CardActions = ({ card }: CardActionsProps) => {
  const navigation = useNavigation();
  const { saveCard, skipCard, getSwipe } = useSwipes();
  const swipe = getSwipe(card.listingId);
  const isSaved = card.savedFlipId !== null || swipe?.direction === 'right';
  const canSwipe = card.available && !isSaved && !swipe;

  const handleSkip = () => {
    navigation.goBack();
    skipCard(card);
  };

  const handleSave = () => {
    navigation.goBack();
    saveCard(card);
    showToast('success', 'Added to Saved flips');
  };

  return (
    <>
      <IconButton
        icon="close"
        label="Skip"
        variant="outline"
        size={48}
        disabled={!canSwipe}
        onPress={handleSkip}
      />
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Saved' : 'Save'}
        variant="outline"
        size={48}
        disabled={!canSwipe}
        onPress={handleSave}
      />
      <MessageSellerButton
        flip={{ listingId: card.listingId }}
        disabled={!card.available}
      />
    </>
  );
};
