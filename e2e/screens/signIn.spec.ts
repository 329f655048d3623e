import {enterBirthDate} from '../support/steps';
import {captureScreen, test} from './capture';

test('sign-up', async ({openPhone, server}) => {
  const app = await openPhone(null);
  await captureScreen(app, 'welcome');
  await enterBirthDate(app, '14', '06', '2011');
  await captureScreen(app, 'welcome-refused');
  await enterBirthDate(app, '14', '06', '1998');
  await app.fill('E-mail address', 'ada@example.com');
  await captureScreen(app, 'sign-in');
  await app.tap('Send me a link');
  await app.getText('Check your e-mail').waitFor();
  await captureScreen(app, 'code');
  await app.fill(
    'Sign-in code',
    (await server.findLatestMail('ada@example.com')).code,
  );
  await app.tap('Sign in');
  await app.fill('Your name', 'Ada');
  await captureScreen(app, 'setup');
  await app.tap('Start exploring');
  await app.openTab('Nights');
  await captureScreen(app, 'nights-empty');
  await app.tap('Invites');
  await captureScreen(app, 'invites-empty');
});
