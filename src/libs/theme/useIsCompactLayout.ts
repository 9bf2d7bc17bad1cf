import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Whether a short screen or large text leaves little room for decoration. */
export const useIsCompactLayout = (): boolean => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
};
