import {
  createSearch,
  fillField,
  getButton,
  getVisibleText,
  openTab,
} from './support/account-actions';
import { expect, test } from './support/fixtures';
import {
  dragRowLeft,
  openTopCard,
  selectStatus,
  submitCheck,
} from './support/flips';

const TITLE = 'iPhone 12 128GB';
const SALE_PRICES_GBP = [180, 190, 190, 190, 200, 210, 210, 210, 220];

test('evidence, an offer and a price drop', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createSales(TITLE, SALE_PRICES_GBP);
  await server.createSales(`${TITLE} box only`, [12, 15]);
  const [listingId] = await server.createCards({ title: TITLE, saleCount: 0 });
  await openAppAs({ subscriptionDays: 30 });

  await test.step('read the evidence', async () => {
    await openTopCard(page);

    await expect(
      page.getByLabel('Median £200, middle half £190 to £210, asking £100'),
    ).toBeVisible();
    for (const text of [
      'Likely +\u2060£60.38 to +\u2060£77.82',
      'You break even if you pay £169.10.',
      '9 sold in 90 days',
      'About 3 a month',
      '2 box only',
    ]) {
      await expect(getVisibleText(page, text)).toBeVisible();
    }
  });

  await test.step('make an offer', async () => {
    await getButton(page, 'Message seller').click();
    await getButton(page, 'Lower offer').click();
    await expect(getVisibleText(page, '+£84.10')).toBeVisible();

    await getButton(page, 'Copy').click();
    await getButton(page, 'Open listing').click();
    await getButton(page, 'Open outside Quidflip').waitFor();
    for (const label of ['Close', 'Close', 'Back']) {
      await getButton(page, label).click();
    }
    await expect(getVisibleText(page, /^No more flips here/)).toBeVisible();
  });

  await test.step('see the price drop beside the snapshot', async () => {
    await server.updateListing(listingId, { askingGBP: 90 });
    await openTab(page, 'Saved');

    await expect(getVisibleText(page, 'Price dropped to £90')).toBeVisible();
    await expect(getButton(page, /Offered £85.*\+£69\.10$/)).toBeVisible();
    await expect(getButton(page, 'Status: Contacted')).toBeVisible();
  });
});

test('a check is recorded as bought', async ({ page, server, openAppAs }) => {
  await server.createCards({ title: TITLE });
  await openAppAs({ subscriptionDays: 30 });
  await openTab(page, 'Check');

  await test.step('check an item with no sales', async () => {
    await submitCheck(page, 'Roland TR-909', '50');

    await expect(
      getVisibleText(page, 'Too few sales to price it'),
    ).toBeVisible();
  });

  await test.step('check a suggested item', async () => {
    await fillField(page, 'Item', 'iphone 1');
    await page
      .getByLabel('Suggestions')
      .getByRole('button', { name: TITLE })
      .click();
    await fillField(page, 'Asking price', ' £90 ');
    await getButton(page, 'Check profit').click();

    await expect(getVisibleText(page, '20 sold in 90 days')).toBeVisible();
    await expect(getVisibleText(page, '+£79.10')).toBeVisible();
  });

  await test.step('record the purchase', async () => {
    await getButton(page, 'Record as bought').click();
    await fillField(page, 'Price paid', '85');
    await getButton(page, 'Save purchase').click();
    await getButton(page, 'See your purchase').waitFor();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /At £90.*\+£79\.10/)).toBeVisible();

    await openTab(page, 'Saved');
    await expect(getButton(page, /Paid £85/)).toBeVisible();
  });
});

test('an alert is emailed until the user unsubscribes', async ({
  page,
  context,
  server,
  openAppAs,
}) => {
  const { token, email } = await openAppAs({ subscriptionDays: 30 });
  await createSearch(page, token, {
    query: 'iphone 12',
    radiusMiles: 25,
    minProfitGBP: 30,
    sort: 'score',
  });
  const alertSwitch = page.getByRole('switch', {
    name: 'Email alerts for iphone 12',
  });

  await test.step('turn alerts on', async () => {
    await openTab(page, 'Searches');
    await expect(alertSwitch).not.toBeChecked();

    await alertSwitch.click();

    await expect(alertSwitch).toBeChecked();
    await expect(alertSwitch).toBeEnabled();
  });

  await test.step('receive the email', async () => {
    await server.createCards({ title: TITLE });

    await expect.poll(server.listEmails, { timeout: 90_000 }).toMatchObject([
      {
        to: email,
        subject: expect.stringContaining(TITLE),
        text: expect.stringContaining('+£69.10'),
      },
    ]);
  });

  await test.step('unsubscribe from its link', async () => {
    const [{ html }] = await server.listEmails();
    const emailPage = await context.newPage();
    await emailPage.setContent(html ?? '');
    await emailPage.getByRole('link', { name: 'Unsubscribe' }).click();
    await getButton(emailPage, 'Turn off alerts').click();
    await expect(emailPage.getByRole('heading')).toHaveText(
      'Email alerts are off',
    );

    await page.reload();
    await openTab(page, 'Searches');
    await expect(page.getByText('1 new')).toBeVisible();
    await expect(alertSwitch).not.toBeChecked();
  });
});

test('a free user counts the real profit', async ({
  page,
  server,
  openAppAs,
}) => {
  await server.createCards({ title: TITLE });
  const { email } = await openAppAs();
  await getButton(page, 'Save').click();
  await openTab(page, 'Saved');
  const banner = getButton(page, /Made this tax year/);

  await test.step('record the purchase', async () => {
    await selectStatus(page, 'Saved', 'Bought');
    await fillField(page, 'Price paid', '£90');
    await getButton(page, 'Save purchase').click();

    await expect(getButton(page, /Paid £90/)).toBeVisible();
  });

  await test.step('see the stock at the price paid', async () => {
    await getButton(page, /^£90.00 in stock/).click();
    await expect(getVisibleText(page, '£90.00')).toBeVisible();
    await expect(getVisibleText(page, '+£79.10')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('record the sale', async () => {
    await selectStatus(page, 'Bought', 'Sold');
    await expect(page.getByRole('textbox', { name: 'Fees' })).toBeEmpty();
    await fillField(page, 'Sale price', '210');
    await fillField(page, 'Fees', '27');
    await fillField(page, 'Postage', '4.5');
    await getButton(page, 'Save sale').click();

    await expect(banner).toContainText('£88.50');
  });

  await test.step('email the records', async () => {
    await banner.click();
    await expect(
      getVisibleText(page, 'You made £19.40 more than we estimated.'),
    ).toBeVisible();

    await getButton(page, 'Email my records (CSV)').click();

    await expect
      .poll(server.listEmails)
      .toMatchObject([
        { to: email, attachments: [expect.stringContaining('88.50')] },
      ]);
  });

  await test.step('swipe to delete the record', async () => {
    await getButton(page, 'Back').click();
    await dragRowLeft(page, getButton(page, /Sold for £210/));
    await getButton(page, 'Delete').click();
    await getButton(page, 'Delete record').click();

    await expect(
      getVisibleText(page, 'Swipe right on a flip to keep it here.'),
    ).toBeVisible();
  });
});
