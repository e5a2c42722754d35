import { LANGUAGES } from '@turnwell/domain';
import { formatLocalizedDate, formatRoom } from '../format';
import { getLocale } from '../locale';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const loadMessages = (language) =>
  Object.fromEntries(flattenMessages(require(`../locales/${language}.json`)));
const listPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
const english = loadMessages('en');

describe.each(LANGUAGES)('language %s', (language) => {
  const messages = loadMessages(language);

  test('has every key, in each of its plural forms, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(english).flatMap((key) => [
      key,
      ...pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    ]);
    expect(Object.keys(messages).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps the placeholders of the English text', () => {
    for (const [key, text] of Object.entries(messages)) {
      // These forms may spell the number as a word.
      const isRequired = (name) => name !== '{{count}}' || !/_(zero|one|two)$/.test(key);
      const expected = listPlaceholders(english[key.replace(PLURAL_SUFFIX, '_other')]);
      expect([key, listPlaceholders(text).filter(isRequired)]).toEqual([
        key,
        expected.filter(isRequired),
      ]);
      expect(text.trim()).not.toBe('');
    }
  });

  test('is registered with its direction', () => {
    const { t, direction } = getLocale(language);
    expect(t('ticket.goIn')).toBe(messages['ticket.goIn']);
    expect(direction).toBe(language === 'ar' ? 'rtl' : 'ltr');
  });
});

test.each([
  ['en', 1, '1 patient ahead of you'],
  ['en', 2, '2 patients ahead of you'],
  ['ar', 2, 'قبلك مريضان'],
  ['ar', 3, 'قبلك 3 مرضى'],
  ['ar', 11, 'قبلك 11 مريضًا'],
])('selects the %s plural form for %i', (language, count, expected) => {
  expect(getLocale(language).t('ticket.aheadCount', { count })).toBe(expected);
});

test.each(["Dr O'Neil & <Sons>", '$t(token)', '{{token}}', '$& $1'])(
  'interpolates %s as plain text',
  (destination) => {
    expect(getLocale('en').t('board.announcement', { token: 4, destination })).toBe(
      `Token 4, ${destination}`,
    );
  },
);

test.each([
  ['4', 'Room 4'],
  ['12b', 'Room 12b'],
  ['B-2', 'Room B-2'],
  ['Room 4', 'Room 4'],
  ['2nd floor', '2nd floor'],
])('formats the room label %s', (room, expected) => {
  expect(formatRoom(room, 'en')).toBe(expected);
});

test('formats dates in the language, with Latin digits', () => {
  expect(formatLocalizedDate('2027-01-08', 'fr')).toBe('vendredi 8 janvier');
  expect(formatLocalizedDate('2027-01-08', 'ar')).toContain('8 يناير');
});
