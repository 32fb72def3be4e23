import { LOCALES, TONES, type Locale } from '@tracker/core/records/vocabulary';
import { expect, test } from 'vitest';

import { Conversation } from '../../conversation';
import { readQuestion } from '../read-question';

const KINDS = [
  'remaining',
  'eaten',
  'meals',
  'average',
  'fit',
  'numbers',
  'suggestion',
  'logged',
  'memory',
  'help',
];

// Model-written: one question of each kind, in that order.
const QUESTIONS: Record<Locale, string> = {
  en: "what's left|how much protein so far?|what did I have yesterday?|what's my average this week?|can I fit a pizza?|how many calories in a banana|what should I eat?|did you log it?|what do you know about me?|help",
  es: '¿cuánto me queda?|¿cuánta proteína llevo?|¿qué comí ayer?|¿cuál es mi promedio?|¿me cabe una pizza?|¿cuántas calorías tiene un plátano?|¿qué ceno?|¿lo has apuntado?|¿qué sabes de mí?|ayuda',
  fr: "il me reste combien ?|combien de protéines j'ai mangé ?|j'ai mangé quoi hier ?|quelle est ma moyenne ?|je peux manger une pizza ?|combien de calories dans une banane ?|je mange quoi ce soir ?|tu l'as noté ?|que sais-tu de moi ?|aide",
  ja: 'あと何キロカロリー？|今日たんぱく質どれくらい摂った？|昨日何食べた？|今週の平均は？|ピザ食べても大丈夫？|バナナのカロリーは？|何を食べればいい？|記録した？|私について何を知ってる？|ヘルプ',
  ko: '얼마나 남았어?|오늘 단백질 얼마나 먹었어?|어제 뭐 먹었지?|이번 주 평균은?|피자 먹어도 돼?|바나나 몇 칼로리야?|저녁 뭐 먹을까?|기록했어?|나에 대해 뭐 알아?|도움말',
  'zh-Hans':
    '今天还剩多少？|今天吃了多少蛋白质？|昨天吃了什么？|这周平均多少？|还能吃披萨吗？|香蕉多少热量？|晚饭吃什么？|记上了吗？|你记得我什么？|帮助',
  'zh-Hant':
    '還能吃多少？|目前蛋白質多少？|昨天吃了什麼？|這週平均多少？|可以吃披薩嗎？|香蕉熱量多少？|推薦一下晚餐|記了嗎？|你記得我什麼？|你會做什麼？',
};

function eat(chat: Conversation, kcal: number, day = '2027-01-06', fatG = 10): Conversation {
  return chat.add('mealEntry', {
    name: 'Meal',
    eatenAt: `${day}T12:00:00Z`,
    kcal,
    proteinG: 30,
    carbG: 50,
    fatG,
  });
}

const offered = (chat: Conversation) => chat.say('what should I eat?').message!.suggestions;

test.each(LOCALES)('reads and answers every kind of question in %s, in every tone', (locale) => {
  const texts = QUESTIONS[locale].split('|');
  expect(texts.map((text) => readQuestion(new Conversation({ locale }).turn(text))?.about)).toEqual(KINDS);
  const firstReplies = TONES.map((tone) => {
    const chat = eat(new Conversation({ locale }), 650).add('preference', { id: 'tone', tone });
    const replies = texts.map((text) => chat.say(text));
    expect(
      replies.filter((reply) => reply.failed || reply.referral || reply.proposedEntries.length > 0),
    ).toEqual([]);
    expect(replies[0].text).toContain('1350');
    expect(replies[6].message!.suggestions).toHaveLength(3);
    return replies[0].text;
  });
  expect(new Set(firstReplies).size).toBe(3);
});

test('an average leaves out days with nothing logged and keeps real zeros', () => {
  const chat = new Conversation();
  [0, 30, 60].forEach((fatG, index) => eat(chat, 2000, `2027-01-0${index + 2}`, fatG));
  expect(chat.say('my average this week?').text).toMatch(/2000 kcal.*3 of 7 days.*fat 30 g/);
});

test('a card is not logged until it is confirmed', () => {
  const chat = new Conversation();
  chat.say('an apple');
  expect(chat.say('did you log it?').text).toMatch(/^Not yet/);
  chat.confirm();
  expect(chat.say('did you log it?').text).toMatch(/^Yes.*Apple/);
});

test('suggestions fit what is left, start with a usual, and vary', () => {
  const chat = eat(new Conversation(), 1500).add('usualMeal', {
    name: 'chili',
    kcal: 450,
    proteinG: 35,
    carbG: 40,
    fatG: 15,
  });
  const first = offered(chat).map(({ entry }) => entry);
  expect(first[0].name).toBe('chili');
  expect(Math.max(...first.map(({ kcal }) => kcal))).toBeLessThanOrEqual(500);
  expect(offered(chat).map(({ entry }) => entry.name)).not.toEqual(first.map(({ name }) => name));
});

test.each(['I avoid dairy', 'No dairy', 'lactose intolerant', '乳製品は食べない'])(
  'the synced text "%s" filters suggestions',
  (text) => {
    const chat = new Conversation({ sentAt: '2027-01-06T08:00:00.000Z' }).add('memoryItem', {
      kind: 'restriction',
      text,
    });
    chat.add('usualMeal', { name: 'mystery shake', kcal: 400, proteinG: 30 });
    const all = Array.from({ length: 10 }, () => offered(chat)).flat();
    expect(all).toHaveLength(30);
    expect(all.flatMap(({ foods }) => foods.flatMap(({ dietTags }) => dietTags))).not.toContain('dairy');
    expect(all.map(({ entry }) => entry.name)).not.toContain('mystery shake');
  },
);

test('a disliked food is not suggested', () => {
  const chat = new Conversation().add('usualMeal', { name: 'mushroom risotto', kcal: 600, proteinG: 30 });
  chat.say('I hate mushrooms');
  expect(
    offered(chat)
      .map(({ entry }) => entry.name)
      .join(),
  ).not.toMatch(/mushroom/i);
});

test('over budget is said plainly', () => {
  const { text, message } = eat(new Conversation(), 2300).say('what should I eat?');
  expect(text).toContain('300 kcal over');
  expect(message!.suggestions.map(({ overBudget }) => overBudget)).toEqual([true, true, true]);
});

test('a heavy day is mentioned and changes no target', () => {
  const chat = new Conversation();
  [400, 400, 400, 700].forEach((activeKcal, index) =>
    chat.add('healthDaily', { date: `2027-01-0${index + 3}`, activeKcal }),
  );
  expect(chat.say('what should I eat?').text).toMatch(/2000 kcal.*more active than usual/);
});
