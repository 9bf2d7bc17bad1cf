const MIN_DISPLAYED_MILES = 0.1;

/** "2.4 miles", "1 mile", "Under 0.1 miles". */
export const formatDistance = (distanceMiles: number): string => {
  if (distanceMiles < MIN_DISPLAYED_MILES) {
    return `Under ${MIN_DISPLAYED_MILES} miles`;
  }
  const roundedMiles = Number(distanceMiles.toFixed(1));
  return `${roundedMiles} ${roundedMiles === 1 ? 'mile' : 'miles'}`;
};
