import { screen } from '@testing-library/react-native';

import { LegalScreen } from '../../../src/screens/Legal/LegalScreen';
import { renderScreen } from '../../support';

test('the terms explain renewal', async () => {
  await renderScreen(LegalScreen, {
    name: 'Legal',
    params: { document: 'terms' },
  });

  expect(screen.getByText(/renews until you cancel/)).toBeOnTheScreen();
});

test('the privacy text names the data that outlives an account', async () => {
  await renderScreen(LegalScreen, {
    name: 'Legal',
    params: { document: 'privacy' },
    account: null,
  });

  expect(screen.getByText(/Only transaction IDs remain/)).toBeOnTheScreen();
});
