import { describe, expect, test } from 'vitest';

import { localClock, localDay } from '../../diary/days';
import type { Locale } from '../../records/vocabulary';
import { parseMessage } from '../message';
import { timeHints } from '../tokens';
import { eatenAtFor, whenOf } from '../when';

const timeZone = 'Asia/Tokyo';

function filedUnder(text: string, locale: Locale = 'en', sentAt = '2027-01-06T20:00:00+09:00') {
  const sending = { sentAt: new Date(sentAt).toISOString(), timeZone };
  const eatenAt = eatenAtFor(whenOf(timeHints(parseMessage(text, locale).tokens), sending), sending);
  return `${localDay(eatenAt, timeZone).slice(5)} ${localClock(eatenAt, timeZone)}`;
}

describe('on a Wednesday at 20:00', () => {
  test.each<[string, Locale, string]>([
    ['pizza', 'en', '01-06 20:00'],
    ['pizza for dinner', 'en', '01-06 20:00'],
    ['pizza for lunch', 'en', '01-06 12:30'],
    ['pizza last night', 'en', '01-05 19:30'],
    ['pizza last night at 11', 'en', '01-05 23:00'],
    ['a croissant at 7:30 this morning', 'en', '01-06 07:30'],
    ['pizza a week ago', 'en', '12-30 20:00'],
    ['toast an hour and a half ago', 'en', '01-06 18:30'],
    ['soup at quarter to one', 'en', '01-06 12:45'],
    ['sopa a las dos y cuarto', 'es', '01-06 14:15'],
    ['une pomme il y a une demi-heure', 'fr', '01-06 19:30'],
    ['半小时前吃了苹果', 'zh-Hans', '01-06 19:30'],
    ['a cookie at 3', 'en', '01-06 15:00'],
    ['toast at half past nine', 'en', '01-06 09:30'],
    ['an apple two hours ago', 'en', '01-06 18:00'],
    ['curry on Wednesday', 'en', '01-06 20:00'],
    ['curry last Wednesday', 'en', '12-30 20:00'],
    ['curry on Dec 31st', 'en', '12-31 20:00'],
    ['curry on Feb 31', 'en', '01-06 20:00'],
    ['leftover curry from yesterday', 'en', '01-06 20:00'],
    ['a breakfast burrito', 'en', '01-06 20:00'],
    ['cookies at 80 kcal each', 'en', '01-06 20:00'],
    ['ayer a las dos comí paella', 'es', '01-05 14:00'],
    ['avant-hier à 8h30', 'fr', '01-04 08:30'],
    ['une soupe', 'fr', '01-06 20:00'],
    ['昨日の朝7時半にパン', 'ja', '01-05 07:30'],
    ['昨日の残りのカレー', 'ja', '01-06 20:00'],
    ['어제 오후 3시에 케이크', 'ko', '01-05 15:00'],
    ['밤 다섯 개', 'ko', '01-06 20:00'],
    ['禮拜一下午三點', 'zh-Hant', '01-04 15:00'],
    ['吃了一点午餐肉', 'zh-Hans', '01-06 20:00'],
  ])('%s', (text, locale, expected) => {
    expect(filedUnder(text, locale)).toBe(expected);
  });
});

test('in the small hours, dinner and tonight are the evening just past', () => {
  const sentAt = '2027-01-07T00:30:00+09:00';
  expect(filedUnder('pizza for dinner', 'en', sentAt)).toBe('01-06 19:30');
  expect(filedUnder('pizza tonight', 'en', sentAt)).toBe('01-06 19:30');
  expect(filedUnder('a midnight snack', 'en', sentAt)).toBe('01-07 00:30');
});

test('a meal is never filed after the message that tells of it', () => {
  expect(filedUnder('an early dinner', 'en', '2027-01-06T15:00:00+09:00')).toBe('01-06 15:00');
});
