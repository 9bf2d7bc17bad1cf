import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../libs/theme';
import { MAX_CARD_FONT_SCALE, useCardLayout } from './useCardLayout';

export const UNDO_LABEL = 'Undo last swipe';

interface CardActionsProps {
  canSwipe: boolean;
  canUndo: boolean;
  onSkip: () => void;
  onUndo: () => void;
  onSave: () => void;
}

export const CardActions = ({
  canSwipe,
  canUndo,
  onSkip,
  onUndo,
  onSave,
}: CardActionsProps) => {
  const { buttonHeight, sectionStyle } = useCardLayout();
  const swipeButtonProps = {
    pill: true,
    disabled: !canSwipe,
    maxFontSizeMultiplier: MAX_CARD_FONT_SCALE,
    style: [styles.button, { minHeight: buttonHeight }],
  };

  return (
    <View
      style={[
        styles.row,
        sectionStyle,
        { paddingBottom: sectionStyle.paddingHorizontal },
      ]}
    >
      <Button
        label="Skip"
        icon="close"
        variant="secondary"
        onPress={onSkip}
        {...swipeButtonProps}
      />
      <IconButton
        label={UNDO_LABEL}
        icon="arrow-undo-outline"
        variant="outline"
        size={buttonHeight}
        disabled={!canUndo}
        onPress={onUndo}
      />
      <Button
        label="Save"
        icon="bookmark"
        variant="accent"
        onPress={onSave}
        {...swipeButtonProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});
