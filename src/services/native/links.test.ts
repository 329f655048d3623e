import {Linking} from 'react-native';
import {links} from './links';

async function collectLinks(initialUrl) {
  const urls = [];
  const initialUrlPromise = Promise.resolve(initialUrl);
  Linking.getInitialURL.mockReturnValue(initialUrlPromise);
  links.subscribe(url => urls.push(url));
  await initialUrlPromise;
  return urls;
}

it('reports the link of a cold start', async () => {
  expect(await collectLinks('nightjar://invite/A')).toEqual([
    'nightjar://invite/A',
  ]);
});

it('reports a link that is opened while the app runs', async () => {
  const urls = await collectLinks(null);
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  handleUrl({url: 'nightjar://invite/B'});
  expect(urls).toEqual(['nightjar://invite/B']);
});
