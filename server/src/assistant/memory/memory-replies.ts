import type { Phrasebook } from '../wording/phrasebook';

export const MEMORY_REPLIES: Phrasebook<
  'learned' | 'known' | 'replaced' | 'forgotten' | 'nothingToForget' | 'allergy'
> = {
  en: {
    learned: {
      warm: [
        'Noted. I’ll keep that in mind.',
        'Good to know. Filed away.',
        'Got it, and I won’t need telling twice.',
      ],
      soft: [
        'Thank you for telling me. I’ll remember.',
        'That’s really helpful to know. I’ll keep it in mind.',
      ],
      sharp: ['Noted.', 'On file.', 'Got it.'],
    },
    known: {
      warm: 'Already in my notes.',
      soft: 'I remember, and I’m keeping it in mind.',
      sharp: 'Already noted.',
    },
    replaced: 'That replaces: {items}.',
    forgotten: {
      warm: 'Crossed out: {items}.',
      soft: 'Of course. I’ve let go of this: {items}.',
      sharp: 'Forgotten: {items}.',
    },
    nothingToForget: 'I had nothing like that in memory, so nothing has changed.',
    allergy:
      'I’ll leave it out of suggestions, but I can’t tell what a dish really contains, so always check the label.',
  },
  es: {
    learned: {
      warm: [
        'Anotado. Lo tendré en cuenta.',
        'Bueno saberlo. Queda apuntado.',
        'Entendido, no hará falta repetirlo.',
      ],
      soft: ['Gracias por contármelo. Lo recordaré.', 'Me ayuda mucho saberlo. Lo tendré presente.'],
      sharp: ['Anotado.', 'Entendido.', 'Consta.'],
    },
    known: {
      warm: 'Ya lo tenía en mis notas.',
      soft: 'Lo recuerdo, y lo tengo presente.',
      sharp: 'Ya constaba.',
    },
    replaced: 'Sustituye a: {items}.',
    forgotten: {
      warm: 'Tachado: {items}.',
      soft: 'Claro que sí. Ya lo he olvidado: {items}.',
      sharp: 'Olvidado: {items}.',
    },
    nothingToForget: 'No tenía nada parecido en la memoria, así que todo sigue igual.',
    allergy:
      'Lo dejaré fuera de las sugerencias, pero no sé qué lleva de verdad cada plato: revisa siempre la etiqueta.',
  },
  fr: {
    learned: {
      warm: [
        'C’est noté, j’en tiendrai compte.',
        'Bon à savoir. Je le garde en tête.',
        'Compris, pas besoin de me le redire.',
      ],
      soft: [
        'Merci de me l’avoir dit. Je m’en souviendrai.',
        'Ça m’aide beaucoup de le savoir. J’y ferai attention.',
      ],
      sharp: ['Noté.', 'Compris.', 'Retenu.'],
    },
    known: {
      warm: 'C’est déjà dans mes notes.',
      soft: 'Je m’en souviens, et j’y fais attention.',
      sharp: 'Déjà noté.',
    },
    replaced: 'Cela remplace : {items}.',
    forgotten: {
      warm: 'C’est rayé : {items}.',
      soft: 'Bien sûr. Je l’ai oublié : {items}.',
      sharp: 'Oublié : {items}.',
    },
    nothingToForget: 'Je n’avais rien de tel en mémoire, donc rien ne change.',
    allergy:
      'Je l’écarterai des suggestions, mais j’ignore ce qu’un plat contient vraiment : vérifiez toujours l’étiquette.',
  },
  ja: {
    learned: {
      warm: ['了解です。覚えておきます。', 'なるほど、メモしました。', '承知しました。二度は聞きません。'],
      soft: [
        '教えてくれてありがとうございます。覚えておきますね。',
        '聞けてよかったです。これから気をつけますね。',
      ],
      sharp: ['了解。', 'メモ済み。', '把握。'],
    },
    known: { warm: 'それはもうメモにあります。', soft: 'ちゃんと覚えていますよ。', sharp: '把握済み。' },
    replaced: '「{items}」は取り消しました。',
    forgotten: {
      warm: '「{items}」はメモから消しました。',
      soft: 'わかりました。「{items}」は忘れますね。',
      sharp: '「{items}」を削除。',
    },
    nothingToForget: 'そのような内容は覚えていなかったので、変更はありません。',
    allergy: '提案からは外しますが、実際の原材料までは分かりません。必ず表示を確認してください。',
  },
  ko: {
    learned: {
      warm: [
        '알겠어요. 기억해 둘게요.',
        '좋은 정보네요. 적어 뒀어요.',
        '접수했어요. 두 번 말 안 하셔도 돼요.',
      ],
      soft: ['말해 줘서 고마워요. 꼭 기억할게요.', '알려 주셔서 큰 도움이 돼요. 앞으로 신경 쓸게요.'],
      sharp: ['확인.', '메모 완료.', '접수.'],
    },
    known: { warm: '그건 이미 적어 뒀어요.', soft: '잘 기억하고 있어요.', sharp: '이미 압니다.' },
    replaced: '이전 내용은 지웠어요: {items}.',
    forgotten: {
      warm: '메모에서 지웠어요: {items}.',
      soft: '그럼요. 이건 잊을게요: {items}.',
      sharp: '삭제: {items}.',
    },
    nothingToForget: '그런 내용은 기억에 없어서 바뀐 건 없어요.',
    allergy: '추천에서는 빼겠지만 실제 재료까지는 알 수 없으니 성분 표시를 꼭 확인하세요.',
  },
  'zh-Hans': {
    learned: {
      warm: ['好，我记住了。', '知道了，已经写进小本子。', '收到，不用说第二遍。'],
      soft: ['谢谢你告诉我，我会记得的。', '知道这些很有帮助，以后我会留意。'],
      sharp: ['记住了。', '收到。', '明白。'],
    },
    known: { warm: '这条我早就记着了。', soft: '我记得的，一直放在心上。', sharp: '早记了。' },
    replaced: '原来的“{items}”已作废。',
    forgotten: {
      warm: '“{items}”已经划掉了。',
      soft: '好的，“{items}”我就不再记着了。',
      sharp: '已删除“{items}”。',
    },
    nothingToForget: '我没记过这样的内容，所以没有改动。',
    allergy: '推荐时我会避开它，但我无法确定实际配料，请务必查看标签。',
  },
  'zh-Hant': {
    learned: {
      warm: ['好，我記住了。', '知道了，已經寫進小本子。', '收到，不用說第二遍。'],
      soft: ['謝謝你告訴我，我會記得的。', '知道這些很有幫助，以後我會留意。'],
      sharp: ['記住了。', '收到。', '明白。'],
    },
    known: { warm: '這點我早就記著了。', soft: '我記得的，一直放在心上。', sharp: '早記了。' },
    replaced: '原本的「{items}」已作廢。',
    forgotten: {
      warm: '「{items}」已經劃掉了。',
      soft: '好的，「{items}」我就不再記著了。',
      sharp: '已刪除「{items}」。',
    },
    nothingToForget: '我沒記過這樣的內容，所以沒有更動。',
    allergy: '推薦時我會避開它，但我無法確定實際成分，請務必查看標示。',
  },
};
