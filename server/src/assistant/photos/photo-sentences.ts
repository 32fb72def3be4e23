import type { Turn } from '../account-view';
import { say, voiceOf, type Phrasebook, type Values } from '../wording/phrasebook';

type Key = 'needsModel' | 'fits' | 'over' | 'noneSuit' | 'leftOut' | 'askStaff' | 'unestimated';

const PHOTO_SENTENCES: Phrasebook<Key> = {
  en: {
    needsModel: 'Reading a photo needs an AI model, and none is in use. Describe it in words instead.',
    fits: {
      warm: 'These fit the {kcal} kcal you have left, best first. The numbers are estimates.',
      soft: 'You have {kcal} kcal left, and any of these would fit nicely. The numbers are estimates.',
      sharp: '{kcal} kcal left. These fit, by my estimate.',
    },
    over: 'Nothing here fits what is left today. These come nearest.',
    noneSuit: 'I found nothing here that suits what you have told me.',
    leftOut: 'I left out dishes that may not suit you.',
    askStaff: 'A menu does not list everything, so ask the staff.',
    unestimated: 'I could not estimate {names}.',
  },
  es: {
    needsModel:
      'Para leer una foto hace falta un modelo de IA y no hay ninguno en uso. Descríbelo con palabras.',
    fits: {
      warm: 'Esto cabe en las {kcal} kcal que te quedan, de mejor a peor. Son estimaciones.',
      soft: 'Te quedan {kcal} kcal y cualquiera de estos encaja bien. Son estimaciones.',
      sharp: 'Quedan {kcal} kcal. Esto cabe, según mi cálculo.',
    },
    over: 'Nada de esto cabe en lo que queda hoy. Esto es lo que más se acerca.',
    noneSuit: 'No he encontrado nada que encaje con lo que me has contado.',
    leftOut: 'He omitido platos que quizá no te convengan.',
    askStaff: 'La carta no lo dice todo: pregunta al personal.',
    unestimated: 'No he podido estimar {names}.',
  },
  fr: {
    needsModel: 'Lire une photo demande un modèle d’IA, et aucun n’est utilisé. Une description suffit.',
    fits: {
      warm: 'Voici ce qui tient dans les {kcal} kcal restantes, le mieux en premier. Ce sont des estimations.',
      soft: 'Il reste {kcal} kcal, et chacun de ces plats irait très bien. Ce sont des estimations.',
      sharp: 'Reste {kcal} kcal. Ça, ça passe, à vue de nez.',
    },
    over: 'Rien ici ne tient dans ce qui reste aujourd’hui. Voici le plus proche.',
    noneSuit: 'Je n’ai rien trouvé ici qui corresponde à ce que j’ai retenu.',
    leftOut: 'J’ai écarté des plats qui pourraient ne pas convenir.',
    askStaff: 'Une carte ne dit pas tout : mieux vaut demander.',
    unestimated: 'Je n’ai pas pu estimer {names}.',
  },
  ja: {
    needsModel: '写真の読み取りにはAIモデルが必要ですが、現在は使われていません。言葉で教えてください。',
    fits: {
      warm: '残り{kcal} kcalに収まるものを、おすすめ順に並べました。数値は推定です。',
      soft: '残りは{kcal} kcalです。どれを選んでも収まりますよ。数値は推定です。',
      sharp: '残り{kcal} kcal。推定で収まるのはこちら。',
    },
    over: '今日の残りに収まるものはありません。近いものはこちらです。',
    noneSuit: '伺っている条件に合うものは見つかりませんでした。',
    leftOut: '合わない可能性のある料理は除きました。',
    askStaff: 'メニューにない材料もあるので、お店に確認してください。',
    unestimated: '{names}は推定できませんでした。',
  },
  ko: {
    needsModel: '사진을 읽으려면 AI 모델이 필요한데 지금은 사용하지 않고 있어요. 글로 알려 주세요.',
    fits: {
      warm: '남은 {kcal} kcal에 맞는 메뉴를 추천 순으로 골랐어요. 수치는 추정치예요.',
      soft: '{kcal} kcal가 남았어요. 어느 것을 골라도 괜찮아요. 수치는 추정치예요.',
      sharp: '남은 건 {kcal} kcal. 추정으로는 이 메뉴가 맞아요.',
    },
    over: '오늘 남은 양에 맞는 메뉴는 없어요. 가장 가까운 메뉴예요.',
    noneSuit: '말씀하신 조건에 맞는 메뉴를 찾지 못했어요.',
    leftOut: '맞지 않을 수 있는 메뉴는 뺐어요.',
    askStaff: '메뉴판에 없는 재료도 있으니 직원에게 확인해 주세요.',
    unestimated: '추정하지 못한 메뉴: {names}.',
  },
  'zh-Hans': {
    needsModel: '识别照片需要 AI 模型，目前没有启用。请用文字描述。',
    fits: {
      warm: '这些在你剩余的 {kcal} 千卡之内，最合适的排在前面。数值为估算。',
      soft: '你还剩 {kcal} 千卡，选哪个都合适。数值为估算。',
      sharp: '还剩 {kcal} 千卡。按估算，这些吃得下。',
    },
    over: '这里没有在今天剩余额度之内的菜。这些最接近。',
    noneSuit: '没有找到符合你要求的菜。',
    leftOut: '可能不适合你的菜已略去。',
    askStaff: '菜单不会列出所有配料，请向店员确认。',
    unestimated: '无法估算{names}。',
  },
  'zh-Hant': {
    needsModel: '辨識照片需要 AI 模型，目前沒有啟用。請用文字描述。',
    fits: {
      warm: '這些在你剩餘的 {kcal} 大卡之內，最合適的排在前面。數值為估算。',
      soft: '你還剩 {kcal} 大卡，選哪個都合適。數值為估算。',
      sharp: '還剩 {kcal} 大卡。按估算，這些吃得下。',
    },
    over: '這裡沒有在今天剩餘額度之內的餐點。這些最接近。',
    noneSuit: '沒有找到符合你要求的餐點。',
    leftOut: '可能不適合你的餐點已略去。',
    askStaff: '菜單不會列出所有食材，請向店員確認。',
    unestimated: '無法估算{names}。',
  },
};

export function photoSentence(turn: Turn, key: Key, values?: Values): string {
  return say(PHOTO_SENTENCES, key, voiceOf(turn), values);
}
