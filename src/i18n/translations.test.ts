import {createI18n} from '.';
import {dayjs} from '../utils/dayjs';
import {formatMoney} from '../utils/formatMoney';
import {LANGUAGES, selectLanguage} from './languages';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listTexts(language) {
  return flattenTexts(
    createI18n(language).getResourceBundle(language, 'translation'),
  );
}

function listKeys(language) {
  return listTexts(language).map(([key]) => key);
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listTexts(language).map(([key, text]) => [
      key,
      (text.match(/{{.+?}}/g) ?? []).sort(),
    ]),
  );
}

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s',
  language => {
    it('has the same keys as English', () => {
      expect(listKeys(language).sort()).toEqual(listKeys('en').sort());
    });

    it('has the same placeholders as English in each text', () => {
      expect(getPlaceholdersByKey(language)).toEqual(
        getPlaceholdersByKey('en'),
      );
    });

    it('needs only the plural forms that English has, for counts up to 10,000', () => {
      const pluralRules = new Intl.PluralRules(language);
      const forms = Array.from({length: 10_001}, (_, count) =>
        pluralRules.select(count),
      );

      expect(new Set(forms)).toEqual(new Set(['one', 'other']));
    });
  },
);

it.each([
  ['en', '0 bills'],
  ['fr', '0 addition'],
  ['de', '0 Rechnungen'],
  ['it', '0 conti'],
  ['hu', '0 számla'],
])('%s chooses its own plural form for zero', (language, expected) => {
  expect(createI18n(language).t('bills.count', {count: 0})).toBe(expected);
});

it.each([
  ['en', 'Sat 30 Jan'],
  ['fr', 'sam. 30 janv.'],
  ['de', 'Sa, 30. Jan.'],
  ['it', 'sab 30 gen'],
  ['hu', 'jan 30., szombat'],
])('%s formats a day', (language, expected) => {
  const pattern = createI18n(language).t('formats.day');

  expect(dayjs('2027-01-30').locale(language).format(pattern)).toBe(expected);
});

it.each([
  ['en', '€12,345.60'],
  ['fr', '12\u202f345,60\u00a0€'],
  ['de', '12.345,60\u00a0€'],
  ['it', '12.345,60\u00a0€'],
  ['hu', '12\u00a0345,60\u00a0€'],
])('%s formats an amount', (language, expected) => {
  expect(formatMoney(1_234_560, 'EUR', language)).toBe(expected);
});

it('the first supported device language is selected', () => {
  expect(selectLanguage(['sv', 'hu', 'de'])).toBe('hu');
});

it('English is selected when no device language is supported', () => {
  expect(selectLanguage(['sv'])).toBe('en');
});
