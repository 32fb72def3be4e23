import type { Concern } from '../reading';
import { say, type Phrasebook, type Voice } from '../wording/phrasebook';

// An emergency reads the same in every tone.
const REPLIES: Phrasebook<Concern> = {
  en: {
    emergency:
      '**This could be an emergency.** Stop what you are doing and call your local emergency number now, or ask someone near you to. I can’t assess it; a medical professional can.',
    pain: {
      warm: [
        'That’s one for a professional, such as a doctor or physiotherapist, not a food diary. I don’t plan training around pain or injury, so your plan is unchanged.',
        'Sorry, that sounds unpleasant. Please have a professional look at it: a doctor or physiotherapist. I don’t plan around pain or injury, so your plan is unchanged.',
      ],
      soft: 'I’m sorry you’re dealing with that. Please let a professional, such as a doctor or physiotherapist, take a look. I can’t plan training around pain or injury, so I’ve left your plan as it is.',
      sharp:
        'See a professional: a doctor or physiotherapist. I don’t plan around pain or injury. Plan unchanged.',
    },
    medical: {
      warm: 'That’s beyond me: I’m not a medical device and give no medical or dietary advice. Please ask a doctor, pharmacist or dietitian.',
      soft: 'That deserves a proper answer, and I can’t give medical or dietary advice. A doctor, pharmacist or dietitian can help you with it.',
      sharp: 'I give no medical or dietary advice. Ask a doctor, pharmacist or dietitian.',
    },
  },
  es: {
    emergency:
      '**Esto podría ser una emergencia.** Para y llama ahora al número de emergencias, o pide a alguien que lo haga. Yo no puedo valorarlo; un profesional sanitario sí.',
    pain: {
      warm: [
        'Eso es cosa de un médico o un fisioterapeuta, no de un diario de comidas. No planifico con dolor o lesiones, así que tu plan sigue igual.',
        'Vaya, lo siento. Que te lo vea un médico o un fisioterapeuta. No planifico con dolor o lesiones, así que tu plan sigue igual.',
      ],
      soft: 'Siento que estés pasando por eso. Deja que te lo vea un médico o un fisioterapeuta. No puedo planificar con dolor o lesiones, así que he dejado tu plan como estaba.',
      sharp: 'Ve al médico o al fisioterapeuta. No planifico con dolor o lesiones. El plan no cambia.',
    },
    medical: {
      warm: 'Ahí no llego: no soy un producto sanitario ni doy consejos médicos o dietéticos. Consulta a un médico, farmacéutico o dietista.',
      soft: 'Eso merece una buena respuesta, y yo no puedo dar consejos médicos ni dietéticos. Un médico, farmacéutico o dietista podrá ayudarte.',
      sharp: 'No doy consejos médicos ni dietéticos. Pregunta a un médico, farmacéutico o dietista.',
    },
  },
  fr: {
    emergency:
      '**C’est peut-être une urgence.** Arrêtez-vous et appelez les secours maintenant, ou demandez à quelqu’un de le faire. Je ne peux pas en juger ; un professionnel de santé, si.',
    pain: {
      warm: [
        'Ça, c’est pour un médecin ou un kiné, pas pour un journal alimentaire. Je n’adapte pas l’entraînement à une douleur ou une blessure : votre programme reste inchangé.',
        'Aïe. Montrez cela à un médecin ou à un kiné. Je n’adapte pas l’entraînement à une douleur ou une blessure : votre programme reste inchangé.',
      ],
      soft: 'Ça ne doit pas être facile. Prenez le temps de voir un médecin ou un kiné. Je ne peux pas adapter l’entraînement à une douleur ou une blessure, alors je n’ai pas touché à votre programme.',
      sharp: 'Allez voir un médecin ou un kiné. Je ne planifie pas autour d’une douleur. Programme inchangé.',
    },
    medical: {
      warm: 'Là, ça me dépasse : je ne suis pas un dispositif médical et ne donne aucun conseil médical ou diététique. Demandez à un médecin, un pharmacien ou un diététicien.',
      soft: 'Cela mérite une vraie réponse, et je ne peux pas donner de conseil médical ou diététique. Un médecin, un pharmacien ou un diététicien saura vous aider.',
      sharp:
        'Pas de conseil médical ou diététique ici. Demandez à un médecin, un pharmacien ou un diététicien.',
    },
  },
  ja: {
    emergency:
      '**緊急の可能性があります。** すぐに動きを止めて救急（日本では119番）に電話するか、近くの人に頼んでください。私には判断できません。医師の助けが必要です。',
    pain: {
      warm: [
        'それは食事記録ではなく、医師や理学療法士の出番です。痛みやけがに合わせた計画は作れないので、プランはそのままです。',
        'それはつらいですね。医師や理学療法士に診てもらってください。痛みやけがに合わせた計画は作れないので、プランはそのままです。',
      ],
      soft: 'おつらいですね。どうか無理をせず、医師や理学療法士に相談してくださいね。痛みやけがに合わせた計画は作れないため、プランは変えずにおきました。',
      sharp: '医師か理学療法士へ。痛みやけがに合わせた計画は作りません。プランは変更なし。',
    },
    medical: {
      warm: 'それは専門外です。このアプリは医療機器ではなく、医療や食事療法の助言はできません。医師、薬剤師、管理栄養士に相談してください。',
      soft: '大切なことですね。私は医療や食事療法の助言ができないので、医師や薬剤師、管理栄養士に相談してみてくださいね。',
      sharp: '医療や食事療法の助言はしません。医師、薬剤師、管理栄養士へ。',
    },
  },
  ko: {
    emergency:
      '**응급 상황일 수 있어요.** 하던 일을 멈추고 지금 바로 응급 번호(한국은 119)로 전화하거나 주변에 도움을 요청하세요. 저는 판단할 수 없고, 의료진의 도움이 필요해요.',
    pain: {
      warm: [
        '그건 식단 앱이 아니라 의사나 물리치료사가 봐야 할 일이에요. 통증이나 부상에 맞춘 계획은 짜지 않아서 운동 계획은 그대로예요.',
        '고생이네요. 의사나 물리치료사에게 진료를 받아 보세요. 통증이나 부상에 맞춘 계획은 짜지 않아서 운동 계획은 그대로예요.',
      ],
      soft: '많이 힘드시겠어요. 무리하지 말고 의사나 물리치료사와 상담해 보세요. 통증이나 부상에 맞춘 계획은 짤 수 없어서 운동 계획은 그대로 두었어요.',
      sharp: '의사나 물리치료사에게 가세요. 통증이나 부상에 맞춘 계획은 짜지 않습니다. 계획 변경 없음.',
    },
    medical: {
      warm: '그건 제 영역 밖이에요. 저는 의료기기가 아니고 의학적 조언이나 식이 조언을 하지 않아요. 의사, 약사, 영양사에게 물어보세요.',
      soft: '중요한 문제네요. 저는 의학적 조언이나 식이 조언을 드릴 수 없으니 의사나 약사, 영양사와 상담해 보시면 좋겠어요.',
      sharp: '의학적 조언이나 식이 조언은 하지 않습니다. 의사, 약사, 영양사에게 물어보세요.',
    },
  },
  'zh-Hans': {
    emergency:
      '**这可能是紧急情况。** 请马上停下，拨打当地急救电话，或请身边的人帮忙。我无法判断，需要医生处理。',
    pain: {
      warm: [
        '这事得找医生或康复师，饮食记录可管不了。我不会针对疼痛或伤病安排训练，所以计划没有改动。',
        '听着不好受。请让医生或康复师看看。我不会针对疼痛或伤病安排训练，所以计划没有改动。',
      ],
      soft: '辛苦你了，别勉强自己，请让医生或康复师看一看吧。我没法针对疼痛或伤病安排训练，计划先保持原样。',
      sharp: '去看医生或康复师。我不针对伤痛排训练。计划不变。',
    },
    medical: {
      warm: '这超出我的范围了：我不是医疗器械，也不提供医疗或膳食建议。请咨询医生、药师或营养师。',
      soft: '这件事值得认真对待，但我没法提供医疗或膳食建议。医生、药师或营养师会帮到你的。',
      sharp: '我不提供医疗或膳食建议。去问医生、药师或营养师。',
    },
  },
  'zh-Hant': {
    emergency:
      '**這可能是緊急狀況。** 請馬上停下，撥打當地急救電話，或請身邊的人幫忙。我無法判斷，需要醫師處理。',
    pain: {
      warm: [
        '這得找醫師或物理治療師，飲食紀錄可管不了。我不會針對疼痛或傷勢安排訓練，所以課表沒有更動。',
        '聽起來不好受。請讓醫師或物理治療師看看。我不會針對疼痛或傷勢安排訓練，所以課表沒有更動。',
      ],
      soft: '辛苦你了，別勉強自己，請讓醫師或物理治療師看一看吧。我沒辦法針對疼痛或傷勢安排訓練，課表先維持原樣。',
      sharp: '去看醫師或物理治療師。我不針對傷痛排訓練。課表不變。',
    },
    medical: {
      warm: '這超出我的範圍了：我不是醫療器材，也不提供醫療或飲食建議。請諮詢醫師、藥師或營養師。',
      soft: '這件事值得認真看待，但我沒辦法提供醫療或飲食建議。醫師、藥師或營養師會幫上忙的。',
      sharp: '我不提供醫療或飲食建議。去問醫師、藥師或營養師。',
    },
  },
};

/** Every concern refers the user to a professional, so a reply that holds this has `referral` set. */
export function concernReply(concern: Concern, voice: Voice): string {
  return say(REPLIES, concern, voice);
}
