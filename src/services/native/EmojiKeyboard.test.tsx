import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../i18n';
import {EmojiKeyboard} from './EmojiKeyboard';

jest.mock('rn-emoji-keyboard', () => ({
  ...jest.requireActual('rn-emoji-keyboard'),
  EmojiKeyboard: 'LibraryEmojiKeyboard',
}));

function renderKeyboard(language, onSelect = jest.fn()) {
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <EmojiKeyboard onSelect={onSelect} />
    </I18nextProvider>,
  );
}

it('reports the selected emoji', () => {
  const onSelect = jest.fn();
  renderKeyboard('en', onSelect);
  fireEvent(screen.root, 'emojiSelected', {emoji: '😀', name: 'grinning face'});
  expect(onSelect).toHaveBeenCalledWith('😀');
});

it.each([
  ['en', 'Flags'],
  ['fr', 'Drapeaux'],
  ['de', 'Flaggen'],
  ['it', 'Bandiere'],
  ['hu', 'Zászlók'],
])('names categories in %s', (language, expectedName) => {
  renderKeyboard(language);
  expect(screen.root.props.translation.flags).toBe(expectedName);
});

it('hides the English-only search in other languages', () => {
  renderKeyboard('de');
  expect(screen.root).toHaveProp('enableSearchBar', false);
});
