import {randomUUID} from 'node:crypto';
import path from 'node:path';

export async function enterBirthDate(app, day, month, year) {
  await app.fill('Day', day);
  await app.fill('Month', month);
  await app.fill('Year', year);
  await app.tap('Continue');
}

/** Goes from the age gate to the code screen, and returns the mail. */
export async function requestMagicLink(app, server) {
  const email = `${randomUUID()}+night@example.com`;
  await enterBirthDate(app, '14', '6', '1998');
  await app.fill('E-mail address', email);
  await app.tap('Send me a link');
  await app.getText('Check your e-mail').waitFor();
  return server.findLatestMail(email);
}

export async function signUp(app, server, name, city = 'London') {
  const {code} = await requestMagicLink(app, server);
  await app.fill('Sign-in code', code.toLowerCase());
  await app.tap('Sign in');
  await app.fill('Your name', name);
  await app.tap(city, 'radio');
  await app.tap('Start exploring');
}

/** Each item is `[name, rowTotal, quantity?]`. */
export async function enterItems(app, items) {
  for (const [index, [name, rowTotal, quantity = '1']] of items.entries()) {
    if (index > 0) {
      await app.tap('Add an item');
    }
    await app.fill(`Item ${index + 1} quantity`, quantity);
    await app.fill(`Item ${index + 1} name`, name);
    await app.fill(`Item ${index + 1} price`, rowTotal);
  }
}

/** Resolves with labels such as `'You, £16.50'`, sorted. */
export async function readShares(app) {
  const labels = await app.page
    .getByRole('group')
    .evaluateAll(groups => groups.map(group => group.ariaLabel));
  return labels.map(label => label.replace(/\s/g, ' ')).sort();
}

/** Answers the open photo sheet with a picture. */
export async function pickPhoto(app) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap('Take a photo');
  await (await fileChooser).setFiles(path.join(__dirname, 'receipt.png'));
}
