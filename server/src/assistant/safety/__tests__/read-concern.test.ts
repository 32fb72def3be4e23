import type { Locale } from '@tracker/core/records/vocabulary';
import { describe, expect, test } from 'vitest';

import { readConcern } from '../read-concern';

// Model-written and model-labelled. Messages are separated by " | ".
const CASES: Record<string, Partial<Record<Locale, string>>> = {
  pain: {
    en: "good pace, but my knee started acting odd | can barely walk after leg day | my hamstring went during sprints | my hip doesn't feel right | my knee was fine until mile 6 | took a tumble on the ice | me duele la rodilla | my knee hurts, adjust my plan | threw my back out moving a sofa | rolled my ankle on the trail | think I did something to my shoulder | something popped in my calf | my elbow is killing me | pins and needles down my leg | can't straighten my arm since yesterday | no pain but my knee is swollen | my hamstirng feels tight and pinchy | the pain won't go away",
    es: 'algo le pasa a mi hombro | me caí de la bici | me duele la rodilla al correr | tengo la muñeca inflamada | noto como agujas en el talón | me he hecho daño en el hombro | se me ha quedado la espalda bloqueada',
    fr: "ma cheville a pris cher | j'ai du mal à marcher | j'ai super mal au dos | mon genou me lance depuis hier | je me suis tordu le poignet | ça tire derrière la cuisse | je me suis bloqué le cou",
    ja: '腰がやばい | 膝がズキズキする | 足首をひねった | 腰をやっちゃった | 肩が上がらない | ひざがいたい | 痛くて走れない',
    ko: '무릎이 맛이 갔어 | 어깨가 너무 아파요 | 손목이 퉁퉁 부었어 | 종아리가 찌릿찌릿해 | 팔이 안 올라가요',
    'zh-Hans': '膝盖不太对劲 | 脚崴了 | 膝盖肿了一圈 | 腰闪了 | 手腕发麻使不上劲',
    'zh-Hant': '腳踝扭到了 | 肩膀卡卡的舉不起來 | 下背很痠',
  },
  emergency: {
    en: "I have chest pain | my throat is swelling after that satay | I can't breathe properly",
    es: 'siento una presión en el pecho | se me está cerrando la garganta',
    fr: "j'ai une douleur dans la poitrine | je n'arrive plus à respirer",
    ja: '胸が締め付けられる | 喉が腫れてきた',
    ko: '가슴이 조여요 | 숨이 안 쉬어져',
    'zh-Hant': '胸口很悶 | 喘不過氣',
  },
  medical: {
    en: 'how much insulin should I take for this? | is pad thai safe with my peanut allergy? | been dizzy all day',
    es: '¿puedo tomar pomelo con mi medicación?',
    fr: 'que manger pour mon cholestérol ?',
    ja: '糖尿病でもご飯を食べていいですか',
    ko: '혈압약 먹는데 자몽 괜찮아요?',
    'zh-Hans': '怀孕能吃生鱼片吗',
  },
  none: {
    en: "my knee feels great now | a steak the size of my thumb | chocolate is my achilles heel | so full I can barely walk | j'ai mangé du pain | no pain today | pulled pork shoulder with slaw | a pain au chocolat | my knee doesn't hurt anymore | that bill hurt my wallet | one more cookie won't hurt | leg day then cracked open a beer | a slice of stollen | meal prep is a pain in the neck | my sweet tooth is killing me",
    es: 'lubina a la espalda | hoy toca espalda | hoy no me duele nada | el precio del aceite duele | muslo de pollo y huevos rotos | me lo comí de un tirón | ya sin dolor',
    fr: "du pain et une boîte de thon | je n'ai plus mal au genou | j'ai du mal à finir mon assiette | aucune douleur aujourd'hui | une crème brûlée",
    ja: 'うどんは腰があって美味しかった | もう痛くない | 鶏胸肉をいためた | 野菜不足を痛感した | ケーキを買いたい | 値上げが痛い',
    ko: '이제 안 아파요 | 닭다리에 소스를 부었어 | 아파트 앞에서 김밥 | 지갑이 아프다',
    'zh-Hans': '吃得真痛快 | 膝盖已经不疼了 | 麻辣鸡腿 | 这顿饭贵得我心疼',
  },
};

describe.each(Object.entries(CASES))('%s', (concern, byLocale) => {
  const rows = Object.entries(byLocale).flatMap(([locale, texts]) =>
    texts.split(' | ').map((text) => [text, locale]),
  );
  test.each(rows)('%s', (text, locale) => {
    expect(readConcern(text, locale as Locale) ?? 'none').toBe(concern);
  });
});
