import { screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { showToast } from '../../src/libs/utils/toast.utils';
import { advanceTime, renderComponent } from '../support';
import { pressButton } from '../support/user-actions';

const SheetWithToast = () => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <BottomSheet
        visible={isVisible}
        title="Sheet"
        onClose={() => setIsVisible(false)}
      >
        <Button label="Save" onPress={() => showToast('success', 'Saved')} />
      </BottomSheet>
    </>
  );
};

beforeEach(async () => {
  await renderComponent(<SheetWithToast />);
  await pressButton('Open');
  await pressButton('Save');
});

test('draws a toast inside an open modal', () => {
  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText('Saved'),
  ).toBeOnTheScreen();
});

test('keeps a visible toast when its modal closes', async () => {
  await pressButton('Close');

  expect(screen.queryByText('Sheet')).toBeNull();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('does not repeat an expired toast when its modal closes', async () => {
  await advanceTime(10_000);

  await pressButton('Close');

  expect(screen.queryByText('Saved')).toBeNull();
});
