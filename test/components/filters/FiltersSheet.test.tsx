import { screen } from '@testing-library/react-native';

import { FiltersSheet } from '../../../src/components/filters/FiltersSheet';
import { renderComponent } from '../../support';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../support/user-actions';

const renderSheet = async () => {
  const handleApply = jest.fn();
  await renderComponent(
    <FiltersSheet
      visible
      filters={{ radiusMiles: 10, minProfitGBP: 5, sort: 'score' }}
      onApply={handleApply}
      onClose={jest.fn()}
    />,
  );
  return handleApply;
};

test('applies the selected presets', async () => {
  const handleApply = await renderSheet();

  await selectOption('Whole UK');
  await selectOption('£30');
  await selectOption('ROI');
  await pressButton('Show flips');

  expect(handleApply).toHaveBeenCalledWith({
    radiusMiles: null,
    minProfitGBP: 30,
    sort: 'roi',
  });
});

test('applies nothing while a field is invalid', async () => {
  const handleApply = await renderSheet();

  await fillField('Radius', '101');
  await pressButton('Show flips');

  expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 100/);
  expect(handleApply).not.toHaveBeenCalled();
});

test('discards edits when closed', async () => {
  await renderSheet();

  await fillField('Radius', '42');
  await pressButton('Close');

  expect(screen.getByLabelText('Radius')).toHaveDisplayValue('10');
});
