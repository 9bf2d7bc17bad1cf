import { useEffect, useState } from 'react';

import type { DeckResponse } from '../../api';

const REFRESH_TIMEOUT_MS = 30_000;

/**
 * Whether a deck that started empty is still being filled. Its cards arrive in
 * the order that they are valued, so the first ones may not be the best.
 */
export const useIsAwaitingFirstRefresh = (
  page: DeckResponse | undefined,
): boolean => {
  const [step, setStep] = useState<'idle' | 'waiting' | 'ended'>('idle');
  const isRefreshing = page?.isRefreshing ?? false;

  if (!isRefreshing && step !== 'idle') {
    setStep('idle');
  } else if (isRefreshing && step === 'idle') {
    setStep(page?.cards.length === 0 ? 'waiting' : 'ended');
  }

  useEffect(() => {
    if (step !== 'waiting') {
      return undefined;
    }
    const timer = setTimeout(() => setStep('ended'), REFRESH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [step]);

  return step === 'waiting';
};
