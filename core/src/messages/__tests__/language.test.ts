import { expect, test } from 'vitest';

import type { Locale } from '../../records/vocabulary';
import { parseMessage } from '../message';

test.each<[string, Locale, string]>([
  ["I'm allergic to peanuts", 'es', 'en'],
  ['¿cuánto me queda?', 'en', 'es'],
  ["j'ai mangé du pain", 'en', 'fr'],
  ['chili con carne and pain au chocolat', 'en', 'en'],
  ['soy latte', 'en', 'en'],
  ['fish and chips', 'fr', 'fr'],
  ['two eggs', 'ja', 'en'],
  ['김밥', 'en', 'ko'],
  ['牛丼', 'ja', 'ja'],
  ['牛肉麵', 'zh-Hant', 'zh'],
])('"%s" in an app set to %s is read as %s', (text, locale, language) => {
  expect(parseMessage(text, locale).language).toBe(language);
});
