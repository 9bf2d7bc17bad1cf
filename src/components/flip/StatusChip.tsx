import { useState } from 'react';

import type { FlipStatus, SavedFlipResponse } from '../../api';
import { STATUS_LABELS } from '../../libs/utils/saved-flip.utils';
import { Chip, type ChipTone } from '../Chip';
import { StatusSheet } from './StatusSheet';

const STATUS_TONES: Record<FlipStatus, ChipTone> = {
  saved: 'card',
  contacted: 'accent',
  bought: 'card',
  sold: 'profit',
  passed: 'card',
};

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
        tone={STATUS_TONES[savedFlip.status]}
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
