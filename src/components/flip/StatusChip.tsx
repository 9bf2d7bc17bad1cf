import { useState } from 'react';

import type { SavedFlipResponse } from '../../api';
import { STATUS_LABELS } from '../../libs/utils/saved-flip.utils';
import { Chip } from '../Chip';
import { StatusSheet } from './StatusSheet';

// Above this scale the chip is wider than a row on a narrow screen.
const MAX_FONT_SCALE = 1.6;

interface StatusChipProps {
  savedFlip: SavedFlipResponse;
}

/** Shows the flip's status and opens the sheet that changes it. */
export const StatusChip = ({ savedFlip }: StatusChipProps) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = STATUS_LABELS[savedFlip.status];
  return (
    <>
      <Chip
        label={label}
        aria-label={`Status: ${label}`}
        accessibilityHint="Changes the status"
        tone={savedFlip.status === 'contacted' ? 'accent' : 'card'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <StatusSheet
          savedFlip={savedFlip}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
