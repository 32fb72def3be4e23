import type { Nutrient } from '@tracker/core/diary/nutrition';
import type { Language } from '@tracker/core/messages/language';
import { cues, type Cues } from '@tracker/core/text/cues';

import { cueTable } from '../memory/words/memory-words';
import type { Wish } from '../reading';

interface QuestionWords {
  /** Questions put as a command or a heading. */
  requests: Cues;
  memory: Cues;
  help: Cues;
  logged: Cues;
  average: Cues;
  month: Cues;
  suggestion: Cues;
  fit: Cues;
  remaining: Cues;
  eaten: Cues;
  meals: Cues;
  /** Foods set against each other, whose numbers must not be added up. */
  compared: Cues;
  /** After suggestions, asks for others. */
  others: Cues;
  targets: Cues;
  /** "When did I last have". */
  lastEaten: Cues;
  /** Months or years back. */
  longAgo: Cues;
  wishes: [Wish, Cues][];
  nutrients: [Nutrient, Cues][];
}

export const QUESTION_WORDS: Record<Language, QuestionWords> = {
  en: {
    requests: cues(
      '^[please] (suggest|recommend|show|list|give me)|^help [me]$|(need|want|any|some|^dinner|^lunch|^snack|^breakfast) (idea*|suggestion*)',
      "^(i'm|i am) [so|really|still] (hungry|starving|peckish)$|^(calories|kcal|protein|carbs|fat|macros) (left|remaining|so far)|^remaining|(know|sure) what to (eat|have|make)",
      '^[i] [need|want|fancy|looking for] (something (light|small|quick|healthy|filling|sweet|to eat|with protein|high)|[a] (high protein|low cal*|light|healthy|quick) (snack|meal|dinner|lunch|breakfast) (idea*|please))|^[i] (need|want|looking for) [a|some] [high protein|low cal*|light|healthy|quick] (snack|meal|dinner|lunch|breakfast)$',
    ),
    memory: cues(
      '(know|remember|learn*) about me|what ~ (you remember|you learn*)|my (restrictions|allergies|preferences|goals|memory)',
    ),
    help: cues(
      '^help [me]$|what (can|do) you do|how (does|do) (this|it|you|the app) work|how do i (use|log)|who are you',
    ),
    logged: cues(
      '(did|have|has|is|was) (you|u|it|that|this|i) ~ (log|logged|add|added|save|saved|record*|go through)',
    ),
    average: cues('averag*|(this|last|past|my) (week|month)|weekly|(last|past) # days'),
    month: cues('month*'),
    suggestion: cues(
      "what ~ (should|can|could|shall|to) ~ (eat|have|make|cook|snack|get)|suggest*|recommend*|idea|ideas|what's (for|good for)|what [else] (fits|would fit)",
      "(something|anything) (to eat|else|for)|^(i'm|i am) ~ (hungry|starving|peckish)$",
      '^[i] (need|want|looking for) ~ (snack|meal|dinner|lunch|breakfast)$|something (light*|small|quick|healthy|filling|sweet|with|high)',
      "what['s| is] a (good|healthy|light|quick) (breakfast|lunch|dinner|snack|meal)",
    ),
    fit: cues(
      'fit|fits|room for|afford|squeeze in|(can|could|may|should) i [still] (have|eat|get|drink)|enough ~ for|(put|take|push) me over|get away with',
    ),
    remaining: cues(
      'left|leave|leaves|remain*|to go|budget|am i (over|under|on track|doing)|(much|many) ~ (more|can i|still)|where (am i|do i stand)|my (target|macros)',
    ),
    eaten: cues(
      "so far|total|intake|(have|did) i ~ (eat*|had|have|consum*|get|got|hit|log*)|i've (had|eaten)|am i (at|on)",
    ),
    meals: cues(
      'what ~ (did|have) i ~ (eat*|had|have|log*)|what i (ate|had)|what was (my|for)|(show|list) ~ (meals|diary|log|today|yesterday)',
    ),
    compared: cues('vs|versus|compare*|than|which ~ (more|less|fewer|better|lighter|higher|lower)'),
    others: cues(
      '^[no|nah|hmm] [got|is there] (something|anything) (else|different|lighter|smaller|with more protein)|^[any|show me] (more|other) (idea*|option*|suggestion*)|^(more|others|what else|lighter|more protein)$|^none of (those|these|them)',
    ),
    targets: cues(
      "what ['s|is|are] my [daily] ((calorie|kcal|protein|carb|fat|macro) (goal*|target*|limit)|target|targets) $",
    ),
    lastEaten: cues(
      'when (did|have) i last (have|had|eat|eaten|drink)|when was the last time i (had|ate|drank)|how long since i (had|ate)',
    ),
    longAgo: cues('(month|months|year|years) ago|last (year|summer|spring|autumn|fall|winter)'),
    wishes: cueTable({ protein: 'protein*', light: 'light|lighter|small*|low (cal*|kcal)' }),
    nutrients: cueTable({
      kcal: 'calorie*|kcal*|cals|macros|nutrition',
      proteinG: 'protein*',
      carbG: 'carb|carbs|carbohydrate*',
      fatG: 'fat|fats',
    }),
  },
  es: {
    requests: cues(
      '^(sugiere*|recomienda*|propon*|dame|muestra*|ensename)|^ayuda$|^tengo [mucha] hambre$|no se que (comer|cenar)|^(ideas|alguna idea)|^que (comi|he comido)',
      '^[quiero|necesito|dame] algo (liger*|livian*|sano|rapido|dulce|con proteina*|para (picar|cenar|comer))',
    ),
    memory: cues(
      '(sabes|recuerdas|aprendido) (de|sobre) mi|que recuerdas|mis (restricciones|alergias|preferencias)',
    ),
    help: cues('^ayuda$|que (puedes|sabes) hacer|como funciona*|quien eres'),
    logged: cues(
      '(has|esta|quedo|ha) (apuntado|anotado|registrado|guardado)|apuntaste|anotaste|registraste|guardaste|se (guardo|registro)',
    ),
    average: cues('promedio|(mi|de|la) media|(esta|ultima) semana|(este|ultimo) mes|ultimos # dias'),
    month: cues('mes|mensual'),
    suggestion: cues(
      'que (puedo|debo|deberia|podria) (comer|cenar|desayunar|almorzar|merendar|tomar|picar)|que [me] (como|ceno|desayuno|almuerzo|meriendo|hago de)|que (comer|cenar)|sugi*|suger*|recomi*|propon*|idea*|tengo [mucha] hambre',
      'algo (liger*|livian*|sano|rapido|dulce|con proteina*|para (picar|cenar|comer))',
    ),
    fit: cues(
      'cabe|caben|cabria|entra|entran|encaja*|permitir*|puedo (comer*|tomar*|cenar|beber*)|(margen|sitio|espacio) para|me (da|alcanza) para',
    ),
    remaining: cues('queda*|falta*|resta*|sobra*|deja|margen|me he pasado|me pase|como voy|cuant* ~ puedo'),
    eaten: cues('llevo|total|hasta ahora|he (comido|consumido|tomado)|comi|consumi'),
    meals: cues('que (he (comido|cenado|desayunado|apuntado)|comi|cene|desayune|almorce)|mis comidas'),
    compared: cues('vs|compar*|(mas|menos|mejor) ~ (que|o)'),
    others: cues(
      '^[no] (otra cosa|algo (mas|distinto|diferente)|otras [ideas|opciones]|mas (ideas|opciones|liger*|proteina*)|que mas)|^ningun(o|a)',
    ),
    targets: cues('cual* (es|son) mi* (objetivo*|meta*|limite) (de|diari*)'),
    lastEaten: cues('cuando ~ ultima vez [que] [comi|tome|bebi]|cuanto [hace|llevo] (que no como|sin comer)'),
    longAgo: cues('hace ~ (mes|meses|ano|anos)|ano pasado'),
    wishes: cueTable({ protein: 'proteina*|proteic*', light: 'liger*|livian*|pocas calorias' }),
    nutrients: cueTable({
      kcal: 'caloria*|kcal|macros',
      proteinG: 'proteina*',
      carbG: 'carbohidrato*|hidratos|carbos',
      fatG: 'grasa*',
    }),
  },
  fr: {
    requests: cues(
      "^(propose*|suggere*|conseille*|donne moi|montre*)|^(aide|aide moi)$|^j'ai [tres|trop] faim$|^(une|des) idee*",
      "^[je veux|il me faut] (quelque chose de|un truc) (leger|sain|rapide|sucre|proteine)|^j'ai un [petit] creux$",
    ),
    memory: cues('(sais|retenu|appris) ~ (de|sur) moi|mes (restrictions|allergies|preferences)'),
    help: cues('^(aide|aide moi)$|(peux|sais) [tu] faire|comment ca (marche|fonctionne)|qui es tu'),
    logged: cues('(as|est|ete) [tu|ce] [bien] (note|enregistre|ajoute)[e]'),
    average: cues('moyenne|cette semaine|ce mois|# derniers jours'),
    month: cues('mois'),
    suggestion: cues(
      "(mange|manger|dine|diner|grignoter) quoi|(quoi|que) (manger|diner|cuisiner)|(qu'est ce (que|qu')|^que) ~ (mange$|mange (ce|pour|maintenant)|manger|diner)|propos*|sugg*|conseill*|recommand*|idee*|j'ai ~ faim",
      '(quelque chose de|un truc) (leger|sain|rapide|sucre|proteine)|un [petit] creux',
    ),
    fit: cues(
      'rentre*|passe|passerait|tient|caser|permettre|(peux|puis) [je] [encore] (manger|prendre|boire)|(place|marge|assez) pour|droit a',
    ),
    remaining: cues("reste*|restant*|laisse|manque|marge|depasse*|j'en suis|en suis je|combien ~ encore"),
    eaten: cues("total|jusqu'(ici|a present)|deja|(j'ai|ai je) (mange|consomme|pris)|je suis a"),
    meals: cues("(qu'est ce que j'ai|qu'ai je) (mange|pris|note)|ai (mange|pris) quoi|mes repas"),
    compared: cues("vs|compar*|(plus|moins|mieux) ~ (que|qu'|ou)"),
    others: cues(
      "^[non] (autre chose|d'autres|une autre idee|plus leger|quoi d'autre|plus de proteines|aucun)",
    ),
    targets: cues("(quel* (est|sont)|c'est quoi) (mon|mes) objectif* (de|en|calori*|quotidien*|du jour)"),
    lastEaten: cues('quand ~ (mange|bu|pris)|derniere fois'),
    longAgo: cues('il y a ~ (mois|an|ans)|annee derniere|an dernier'),
    wishes: cueTable({ protein: 'protein*', light: 'leger*|peu calori*' }),
    nutrients: cueTable({
      kcal: 'calorie*|kcal|macros',
      proteinG: 'proteine*|prot',
      carbG: 'glucide*',
      fatG: 'lipide*|gras|graisse*',
    }),
  },
  ja: {
    requests: cues(
      '提案して|(おすすめ|オススメ)[は|を]$|何[を]食べ(よう|れば|たら)|^(ヘルプ|使い方)$|^(お腹|おなか)[が](すいた|空いた|減った)$|^残り[の][カロリー][は]$|(何|なん)(キロ)カロリー|見せて',
      '^小腹[が](すいた|空いた|減った)$|(軽い|軽めの|あっさりした)(もの|の)[が|を](いい|食べたい|ない)',
    ),
    memory: cues('(私|僕)(について|のこと)|何を覚えて|覚えて(いる|る)こと'),
    help: cues('ヘルプ|使い方|何が(でき|出来)'),
    logged: cues('(記録|登録|保存)(した|しました|され|でき(た|て)|してくれた|してある)'),
    average: cues('平均|今週|今月|(1|一)週間'),
    month: cues('今月|(か|ヶ)月'),
    suggestion: cues(
      '(何|なに)[を|が|か]~(食べ(よう|れば|たら|る|られ|れる|ると)|いい|しよう)|おすすめ|オススメ|お勧め|提案|献立|(お腹|おなか)[が](すいた|空いた|減った)',
      '小腹[が](すい|空い|減っ)|(軽い|軽めの|あっさりした)(もの|の)',
    ),
    fit: cues(
      '(食べ|飲ん)(て|で)[も](いい|大丈夫|平気|OK)|食べ(られ|れ)(る|ます)|飲める|収ま|入(る|り)|いける|余裕[は]あ|オーバー(する|しない)',
    ),
    remaining: cues('残り|残って|のこり|あと(何|なん|どれ|どの|いくら)|オーバー|足り'),
    eaten: cues('合計|今まで|ここまで|摂(った|れ|取|り)|とった|取った|食べ(た|ました)'),
    meals: cues(
      '(何|なに)[を]食べ(た|ました)[の|っけ|か|かな|かしら|んだっけ|でしょうか]$|食べたもの|食事~見せ',
    ),
    compared: cues('どっち|どちら|より|比べ'),
    others: cues('^(他|ほか)(に|の|は)|別の|もっと(軽|たんぱく|タンパク)'),
    targets: cues('目標[の](カロリー|たんぱく質|タンパク質)[は|って](いくつ|何|なん|$)'),
    lastEaten: cues('最後に|[を](食べ|飲ん)(た|だ)の[は|って]いつ'),
    longAgo: cues('(か|ヶ|カ)月前|年前|去年|昨年'),
    wishes: cueTable({ protein: '(たんぱく|タンパク|蛋白)', light: '軽(い|め|く)|あっさり|低カロリー|小腹' }),
    nutrients: cueTable({
      kcal: '[何][キロ]カロリー|[何]kcal|栄養|PFC',
      proteinG: '(たんぱく|タンパク|蛋白)質',
      carbG: '炭水化物|糖質',
      fatG: '脂質|脂肪',
    }),
  },
  ko: {
    requests: cues(
      '추천[ 좀|해 줘|해 주세요]$|뭐 (먹지|먹을|먹으면|먹었)|^(도움말|사용법)$|^배 고파[요]$|^남은 (칼로리|단백질)|얼마[나] 남|보여 줘',
      '^[좀] 출출(하다|해|하네|한데)[요]$|^배 (고프다|고프네)$|(가벼운|가볍게 먹을) (거|것)',
    ),
    memory: cues('(나|저)에 대해|(뭘|뭐) 기억|기억하고 있는'),
    help: cues('도움말|사용법|(뭘|뭐) 할 수|어떻게 (써|쓰|사용)'),
    logged: cues('(기록|저장|등록|입력) (했|됐|되었|된)'),
    average: cues('평균|이번 (주|달)|일주일'),
    month: cues('(이번|한) 달'),
    suggestion: cues(
      '(뭐|뭘|무엇을|무얼)~(먹지|먹을|먹으면|먹어야|먹는 게|좋을|좋아)|추천|먹을 만한|배 고파',
      '출출|배 고프|(가벼운|가볍게 먹을) (거|것)',
    ),
    fit: cues(
      '(먹어|마셔)도 (돼|되|될|괜찮)|(먹을|마실) 수 있|들어갈|여유[가] (있|돼)|(먹으면|마시면) (넘|초과)',
    ),
    remaining: cues('남았|남은|남아|남지|남나|남음|초과|넘었|더 먹|부족'),
    eaten: cues('지금까지|<총|합계|섭취|먹었|먹은'),
    meals: cues('(뭐|뭘|무엇을) 먹었|먹은 (거|것)~(보여|알려|뭐)'),
    compared: cues('중에|보다|비교|어느 (게|쪽)'),
    others: cues('^다른 (거|건|것|메뉴)|더 가벼운|또 뭐'),
    targets: cues('목표 (칼로리|단백질)[가|이|는|은] (얼마|몇|뭐)'),
    lastEaten: cues('마지막으로|언제 (먹었|마셨)'),
    longAgo: cues('(달|개월|년) 전|작년'),
    wishes: cueTable({ protein: '단백', light: '가벼운|가볍게|저칼로리|출출' }),
    nutrients: cueTable({
      kcal: '칼로리|열량|kcal|영양|탄단지',
      proteinG: '단백질',
      carbG: '탄수[화물]',
      fatG: '<지방',
    }),
  },
  zh: {
    requests: cues(
      '^[帮我|给我|请](推荐|建议)|(吃|吃点|吃些|吃了)(什么|啥)|^(帮助|使用说明)$|^[我][好]饿[了]$|^剩余|还剩|几(大卡|卡)',
      '^[我]有点饿[了]$|^[想|来][吃]点(清淡|低卡|高蛋白)的',
    ),
    memory: cues('(记得|记住|知道|了解)[了](我|关于我)~(什么|哪些|多少)|记(得|住)[了](什么|哪些)'),
    help: cues('^(帮助|使用说明)$|你(能|会|可以)(做|干)(什么|啥)|怎么(用|使用)'),
    logged: cues('(记|记录|记上|记下|记好|保存|存)[了](吗|没)|有没有[帮我]记'),
    average: cues('平均|(这|本)[个](周|週|星期|礼拜|月)'),
    month: cues('月'),
    suggestion: cues('吃[点|些|个](什么|啥)|推荐|建议|什么(可以|能|好)吃|饿[了]$', '点(清淡|低卡|高蛋白)的'),
    fit: cues('(能|可以|能不能|可不可以)[再](吃|喝|来)|吃得下|够[不够](吃|喝)|会[不会]超'),
    remaining: cues('剩|还(差|有多少|缺)|(能|可以)[再]吃多少|超(了|标|过)|额度'),
    eaten: cues('一共|总共|目前|到现在|摄(入|取)|吃了'),
    meals: cues('吃(了|过|的)[些|是](什么|啥|哪些)|(昨天|昨晚|前天)~吃(什么|啥)'),
    compared: cues('哪个|哪一个|哪种|比'),
    others: cues('^[还有](别的|其他)|换一(个|批|些)|清淡[一]点'),
    targets: cues('(热量|蛋白质|每日|每天的)目标是(多少|什么)'),
    lastEaten: cues('上[一]次(吃|喝)|多久没(吃|喝)'),
    longAgo: cues('(月|年)[以|之]前|去年'),
    wishes: cueTable({ protein: '蛋白', light: '清淡|低卡|轻食' }),
    nutrients: cueTable({
      kcal: '热量|卡路里|大卡|千卡|kcal|(多少|几)卡|营养',
      proteinG: '蛋白质',
      carbG: '碳水[化合物]',
      fatG: '脂肪',
    }),
  },
};
