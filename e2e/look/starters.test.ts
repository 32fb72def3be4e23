import { LOCALES } from '@tracker/core/records/vocabulary';
import { Conversation } from '@tracker/server/assistant/conversation';
import { expect, it } from 'vitest';

it.each(LOCALES)('the assistant understands the questions that the app offers in %s', async (locale) => {
  const { starter } = (await import(`../../mobile/locales/${locale}.json`)).default.chat;
  const [suggested, remaining] = [starter.suggest, starter.remaining].map((text) =>
    new Conversation({ locale }).say(text),
  );
  expect(suggested.message?.suggestions.length).toBeGreaterThan(0);
  expect(remaining.text).toContain('2000');
  expect([...suggested.proposedEntries, ...remaining.proposedEntries]).toEqual([]);
});
