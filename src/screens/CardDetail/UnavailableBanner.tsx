import { Banner } from '../../components/Banner';
import { UNAVAILABLE_LABEL } from '../../libs/utils/saved-flip.utils';

export const UnavailableBanner = () => (
  <Banner icon="close-circle-outline" tone="loss" message={UNAVAILABLE_LABEL} />
);
