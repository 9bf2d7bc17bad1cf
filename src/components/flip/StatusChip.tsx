import type { FlipStatus } from '../../api';
import { STATUS_LABELS } from '../../libs/utils/saved-flip.utils';
import { Chip } from '../Chip';

// Above this scale the chip is wider than a row on a narrow screen.
const MAX_FONT_SCALE = 1.6;

interface StatusChipProps {
  status: FlipStatus;
  onPress: () => void;
}

export const StatusChip = ({ status, onPress }: StatusChipProps) => {
  const label = STATUS_LABELS[status];
  return (
    <Chip
      label={label}
      aria-label={`Status: ${label}`}
      accessibilityHint="Changes the status"
      tone={status === 'contacted' ? 'accent' : 'card'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
};
