import { fireEvent, screen } from '@testing-library/react-native';

import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { renderComponent } from '../support';

test.each([
  ['cancels an idle dialog', false, 1],
  ['leaves a loading dialog open', true, 0],
])('Android back %s', async (_description, loading, expectedCallCount) => {
  const handleCancel = jest.fn();
  await renderComponent(
    <ConfirmDialog
      visible
      title="Delete it?"
      message="This is permanent."
      confirmLabel="Delete"
      loading={loading}
      onConfirm={jest.fn()}
      onCancel={handleCancel}
    />,
  );

  fireEvent(screen.getByText('Delete it?'), 'requestClose');

  expect(handleCancel).toHaveBeenCalledTimes(expectedCallCount);
});
