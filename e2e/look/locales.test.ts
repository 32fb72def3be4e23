import { LOCALES } from '@tracker/core/records/vocabulary';
import { expect, it } from 'vitest';

import english from '../../mobile/locales/en.json';

const PLURAL = /_(one|many|other)$/;

function flatten(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholders = (text: string) => [...new Set(text.match(/{{\w+}}/g))].sort();

it.each(LOCALES)('%s has every string, with its plural forms and placeholders', async (locale) => {
  const strings = new Map(flatten((await import(`../../mobile/locales/${locale}.json`)).default));
  const forms = new Intl.PluralRules(locale).resolvedOptions().pluralCategories;
  const source = flatten(english).filter(([key]) => !key.endsWith('_one'));
  const expected = source.flatMap(([key]) =>
    PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
  );
  expect([...strings.keys()].sort()).toEqual(expected.sort());
  for (const [key, text] of source) {
    expect(strings.get(key), key).not.toBe('');
    expect(placeholders(strings.get(key)!), key).toEqual(placeholders(text));
  }
});
