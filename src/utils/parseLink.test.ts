import {extractCode, parseLink} from './parseLink';

it.each([
  ['nightjar://invite/abcde-fgh23', {type: 'invite', code: 'ABCDEFGH23'}],
  [
    'https://nightjar.example/invite/ABCDEFGH23/?utm=chat',
    {type: 'invite', code: 'ABCDEFGH23'},
  ],
  [
    'nightjar://sign-in?email=a%2Bb%40example.com&code=ABCDEFGH23',
    {type: 'signIn', email: 'a+b@example.com', code: 'ABCDEFGH23'},
  ],
  ['nightjar://sign-in?email=100%&code=ABCDEFGH23', null],
  ['nightjar://night/..%2Fme', null],
  ['not a link', null],
])('parses %s', (url, expectedLink) => {
  expect(parseLink(url)).toEqual(expectedLink);
});

it('extracts the code from a pasted message', () => {
  expect(
    extractCode(
      'Join us: https://nightjar.example/invite/ABCDEFGH23 (code ABCDE-FGH23)',
    ),
  ).toBe('ABCDEFGH23');
});
