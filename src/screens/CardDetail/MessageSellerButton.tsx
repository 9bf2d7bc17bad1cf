import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import type { FlipReference } from '../../types/navigation.types';

// Above this scale the label would break inside a word on a narrow screen.
const MAX_FONT_SCALE = 1.5;

interface MessageSellerButtonProps {
  flip: FlipReference;
  disabled: boolean;
}

export const MessageSellerButton = ({
  flip,
  disabled,
}: MessageSellerButtonProps) => {
  const navigation = useNavigation();
  return (
    <Button
      label="Message seller"
      icon="chatbubble-outline"
      disabled={disabled}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={() => navigation.navigate('MessageSeller', flip)}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});
