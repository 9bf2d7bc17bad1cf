import { useEffect, useState } from 'react';
import { Image } from 'react-native';

import type { Card } from '../../api';

/** Loads the photos of `cards` into the image cache, each once. */
export const usePhotoPrefetch = (cards: readonly Card[]): void => {
  const [requestedUrls] = useState(() => new Set<string>());

  useEffect(() => {
    const urls = cards
      .flatMap(card => card.listing.photoUrl ?? [])
      .filter(url => !requestedUrls.has(url));
    urls.forEach(url => requestedUrls.add(url));
    // A card requests a failed photo again and has its own placeholder.
    Promise.allSettled(urls.map(url => Image.prefetch(url)));
  }, [cards, requestedUrls]);
};
