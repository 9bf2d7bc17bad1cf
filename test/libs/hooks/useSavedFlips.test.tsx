import { screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import type { FlipStatus } from '../../../src/api';
import { useSavedFlips } from '../../../src/libs/hooks/useSavedFlips';
import { useSwipes } from '../../../src/libs/hooks/useSwipes';
import {
  buildCard,
  buildListing,
  buildSavedFlip,
  mockApi,
  renderComponent,
  setOnline,
} from '../../support';
import { pressButton } from '../../support/user-actions';

const card = buildCard({
  listing: buildListing({ id: 'listing-2', title: 'Drill' }),
});

const SavedFlipTitles = ({ status = null }: { status?: FlipStatus | null }) => {
  const { savedFlips } = useSavedFlips(status);
  const { saveCard, skipCard, undoSwipe, getSwipe } = useSwipes();
  return (
    <>
      <Text testID="titles">
        {savedFlips.map(flip => flip.title).join(', ')}
      </Text>
      <Button title="Save" onPress={() => saveCard(card)} />
      <Button title="Skip" onPress={() => skipCard(card)} />
      <Button
        title="Undo"
        onPress={() => undoSwipe(getSwipe(card.listingId)!.id)}
      />
    </>
  );
};

const renderOffline = async (status?: FlipStatus) => {
  const { services } = await renderComponent(
    <SavedFlipTitles status={status} />,
  );
  await setOnline(services, false);
};

beforeEach(() => {
  mockApi.onGet('/saved-flips').reply(200, {
    items: [buildSavedFlip({ title: 'Camera' })],
    nextCursor: null,
  });
});

test('lists a queued save first', async () => {
  await renderOffline();

  await pressButton('Save');

  expect(screen.getByTestId('titles')).toHaveTextContent('Drill, Camera');
});

test('does not list a queued skip', async () => {
  await renderOffline();

  await pressButton('Skip');

  expect(screen.getByTestId('titles')).toHaveTextContent('Camera');
});

test('does not list a queued save under another status', async () => {
  await renderOffline('bought');

  await pressButton('Save');

  expect(screen.getByTestId('titles')).toHaveTextContent('Camera');
});

test('hides a save whose undo is queued', async () => {
  await renderOffline();
  await pressButton('Save');

  await pressButton('Undo');

  expect(screen.getByTestId('titles')).toHaveTextContent('Camera');
});

test('keeps a confirmed save listed when the refetch fails', async () => {
  await renderComponent(<SavedFlipTitles />);
  mockApi.onPost('/swipes').reply(200);
  mockApi.onGet('/saved-flips').timeout();

  await pressButton('Save');

  expect(screen.getByTestId('titles')).toHaveTextContent('Drill, Camera');
});
