import {expect, test} from '../support/fixtures';

const OPERATOR_EMAIL = 'operator@example.com';

async function signInOperator(page, server) {
  const countMails = async () =>
    (await server.request('GET /dev/mails')).length;
  const mailCount = await countMails();
  await page.goto(`${server.url}/admin`);
  await page.getByLabel('E-mail address').fill(OPERATOR_EMAIL);
  await page.getByRole('button', {name: 'Send me a link'}).click();
  await expect.poll(countMails).toBe(mailCount + 1);
  await page.goto((await server.findLatestMail(OPERATOR_EMAIL)).link);
  await page.getByRole('button', {name: 'Open the console'}).click();
}

async function importFile(page, csv) {
  await page.getByRole('link', {name: 'Import events'}).click();
  await page.getByLabel('File').setInputFiles({
    name: 'listings.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await page.getByRole('button', {name: 'Preview import'}).click();
  await expect(page.getByText('The venue is missing.')).toBeVisible();
  await page.waitForLoadState();

  await page.getByLabel('Default venue').fill('french house');
  await page.getByRole('button', {name: 'The French House'}).first().click();
  await page.getByRole('button', {name: 'Apply changes'}).click();
  await page.getByRole('button', {name: 'Import 1 event'}).click();
  await expect(page.getByRole('status')).toContainText('1 new');
}

async function renameEvent(page, title, newTitle) {
  await page.getByLabel('Title or venue').fill(title);
  await page.getByRole('button', {name: 'Search'}).click();
  await page.getByRole('link', {name: title}).click();
  await page.getByLabel('Title', {exact: true}).fill(newTitle);
  await page.getByRole('button', {name: 'Save event'}).click();
  await expect(page.getByRole('status')).toContainText('Saved');
}

test('an event that an operator imports and edits appears in Discover', async ({
  page,
  server,
  openApp,
}) => {
  await signInOperator(page, server);
  await importFile(
    page,
    'Event;Date;Time;Price\nZither Trio;28/01/2027;18:15;£12,50',
  );
  await renameEvent(page, 'Zither Trio', 'Zither Quartet');

  const app = await openApp(await server.createUser('Ada'));
  await app.openTab('Discover');

  await expect(app.getText('Zither Quartet')).toBeVisible();
});
