import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { OnboardingScreen } from '../../../src/screens/Onboarding/OnboardingScreen';
import { renderScreen } from '../../support';
import { pressButton } from '../../support/user-actions';

const PAGE_WIDTH = 390;

const renderOnboarding = () =>
  renderScreen(OnboardingScreen, { name: 'Onboarding', account: null });

const swipeToPage = (pageIndex: number) =>
  fireEvent.scroll(screen.getByTestId('onboarding-pager'), {
    nativeEvent: { contentOffset: { x: pageIndex * PAGE_WIDTH } },
  });

test.each([
  [0, 'See the profit before you buy'],
  [1, 'Right to save, left to skip'],
  [2, 'Check before you buy'],
])('exposes only page %d to screen readers', async (pageIndex, title) => {
  await renderOnboarding();

  swipeToPage(pageIndex);

  expect(screen.getByRole('heading')).toHaveTextContent(title);
  expect(screen.getByLabelText(`Page ${pageIndex + 1} of 3`)).toBeOnTheScreen();
});

test('says on the last page that profits are estimates', async () => {
  await renderOnboarding();

  swipeToPage(2);

  expect(screen.getByText(/Profits are estimates/)).toBeOnTheScreen();
});

test('Continue scrolls to the next page', async () => {
  await renderOnboarding();

  await pressButton('Continue');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: PAGE_WIDTH,
    animated: true,
  });
});

test('Continue opens Sign-in from the last page', async () => {
  const { getCurrentRoute } = await renderOnboarding();
  swipeToPage(2);

  await pressButton('Continue');

  expect(getCurrentRoute()?.name).toBe('SignIn');
});
