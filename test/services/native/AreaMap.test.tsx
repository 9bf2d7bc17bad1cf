import { render, screen } from '@testing-library/react-native';
import MapView, { Circle } from 'react-native-maps';

import { AreaMap } from '../../../src/services/native/AreaMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  PROVIDER_GOOGLE: 'google',
}));

const position = { latitude: 53.8, longitude: -1.55 };

beforeEach(() => {
  render(
    <AreaMap
      center={{ lat: 53.8, lng: -1.55 }}
      radiusMeters={800}
      strokeColor="orange"
      fillColor="white"
    />,
  );
});

test('centres a Google map on the area', () => {
  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    provider: 'google',
    initialRegion: position,
  });
});

test('draws the area as a circle', () => {
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: position,
    radius: 800,
  });
});
