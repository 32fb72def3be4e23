import type { Locale } from '@tracker/core/records/vocabulary';
import { expect, test } from 'vitest';

import { Conversation } from '../../conversation';

// Model-written and model-labelled: "message > message = what memory then holds; …", one a line.
const CASES: Record<Locale, string> = {
  en: `I avoid dairy = Avoids dairy
    allergic to peanuts, shellfish and eggs = Allergic to peanuts; Allergic to shellfish; Allergic to eggs
    I'm lactose intolerant = Intolerant to lactose
    can't stand olives = Dislikes olives
    I don't eat pork for religious reasons = Avoids pork
    I'm trying to lose 5 kg > I want to gain weight = I want to gain weight
    I avoid dairy > I don't do milk products = Avoids dairy
    I avoid dairy > I eat dairy again =
    I'm vegan > I eat dairy again = Vegetarian
    I'm vegan > forget that I'm vegan =
    I hate mushrooms > forget that =
    I hate mushrooms > actually I love mushrooms now = Likes mushrooms
    I have a nut allergy > I don't eat nuts = Allergic to nut
    no pork for me, ever = Avoids pork
    olives? never touch them = Avoids olives
    had sushi, loved it > the burrito was huge, couldn't eat it =
    I get hives from strawberries = Allergic to strawberries
    soy vegetariano = Dieta vegetariana
    I don't drink = Teetotal
    I went vegan in 2019 = Vegan
    btw I have two kids = I have two kids
    my sister is vegan > no dairy today > I love this burrito I just had > I can't eat another bite =
    remember that my knee hurts =`,
  es: `soy alérgica a los frutos secos = Alergia a frutos secos
    no como carne de cerdo = Evita carne de cerdo
    no me gusta nada el brócoli = No le gusta: brócoli
    soy vegano > ya no soy vegano =
    las aceitunas, las odio = No le gusta: aceitunas
    I'm allergic to peanuts = Allergic to peanuts
    trabajo de noche = Trabajo de noche
    mi novia no come gluten > hoy no como pan =`,
  fr: `je suis allergique aux arachides = Allergie : arachides
    les champignons, je déteste ça = N’aime pas : champignons
    je ne mange pas de porc = Sans porc
    j'adore la cuisine indienne = Aime : cuisine indienne
    j'évite le gluten > je remange du gluten =
    je voudrais perdre 4 kilos = Je voudrais perdre 4 kilos
    mon frère est végan > j'adore ce gâteau =`,
  ja: `卵アレルギーがあります = 卵アレルギー
    乳製品は避けています = 乳製品を避けている
    私はパクチーが苦手です = パクチーが苦手
    ベジタリアンです > ベジタリアンのことは忘れて =
    夏までに3キロ痩せたい = 夏までに3キロ痩せたい
    妹はヴィーガンです > 大好きなラーメンを食べた =`,
  ko: `저는 돼지고기 안 먹어요 = 돼지고기 안 먹음
    오이 진짜 싫어해 = 오이 싫어함
    매운 음식을 좋아해요 = 매운 음식 좋아함
    오이, 그거 진짜 싫어해 = 오이 싫어함
    나 비건이야 = 비건
    5kg 빼고 싶어 = 5kg 빼고 싶어
    동생이 땅콩 알레르기 있어 > 오늘은 고기 안 먹어 =`,
  'zh-Hans': `我对花生、虾过敏 = 对花生过敏; 对虾过敏
    我不吃香菜 = 忌口：香菜
    我吃素 > 我不吃肉 = 素食
    我想减5公斤 = 我想减5公斤
    今天不喝咖啡 > 我妈不吃辣 =`,
  'zh-Hant': `我有乳糖不耐症 = 乳糖不耐症
    我很討厭苦瓜 = 不喜歡苦瓜
    我不吃牛肉 > 我現在可以吃牛肉了 =
    我平常上大夜班 = 我平常上大夜班`,
};

const rows = Object.entries(CASES).flatMap(([locale, lines]) =>
  lines.split('\n').map((line) => [line.trim(), locale]),
);

test.each(rows)('%s', (line, locale) => {
  const [messages, held] = line.split(' =');
  const chat = new Conversation({ locale: locale as Locale });
  for (const message of messages.split(' > ')) chat.say(message);
  expect(
    chat
      .rows('memoryItem')
      .map(({ text }) => text)
      .join('; '),
  ).toBe(held.trim());
});

test('a meal beside a lesson keeps its card', () => {
  const reply = new Conversation().say("I'm allergic to sesame. Had a 300 kcal scone");
  expect(reply.learned.map(({ kind }) => kind)).toEqual(['restriction']);
  expect(reply.proposedEntries.map(({ kcal }) => kcal)).toEqual([300]);
});
