import { cues, foldText, type Cues } from '../text/cues';

export type Sport = 'strength' | 'running' | 'cycling' | 'swimming' | 'gentle' | 'ball' | 'other';

const SPORT_WORDS: readonly (readonly [Sport, Cues])[] = [
  [
    'strength',
    cues(
      'gym|weights|weightlifting|powerlifting|lifting|strength|crossfit|leg day|body pump',
      'gimnasio|pesas|fuerza|muscu|musculation|salle de sport',
      'ジム|筋トレ|헬스|웨이트|健身|举铁|重训|力量训练',
    ),
  ],
  [
    'running',
    cues(
      'run|running|parkrun|jog*|marathon|5k|10k',
      'correr|maraton|footing|course a pied|courir',
      'ランニング|ジョギング|マラソン|러닝|달리기|조깅|마라톤|跑步|慢跑|马拉松',
    ),
  ],
  [
    'cycling',
    cues(
      'cycling|bike ride|biking|spin class|spinning',
      'bici|bicicleta|ciclismo|velo|cyclisme',
      'サイクリング|自転車|사이클|자전거|骑行|单车|骑车',
    ),
  ],
  ['swimming', cues('swim*', 'natacion|nadar|piscina|natation|piscine', '水泳|スイミング|수영|游泳')],
  ['gentle', cues('yoga|pilates|stretching|tai chi', 'ヨガ|ピラティス|요가|필라테스|瑜伽|普拉提|太极')],
  [
    'ball',
    cues(
      'football|soccer|futsal|(five|5) a side|basketball|netball|volleyball|handball|rugby|hockey|cricket',
      'baseball|softball|tennis|padel|squash|badminton|pickleball',
      'futbol|baloncesto|voleibol|balonmano|tenis|foot|basket|volley',
      'サッカー|フットサル|バスケ|バレーボール|野球|テニス|バドミントン|卓球',
      '축구|풋살|농구|배구|야구|테니스|배드민턴|탁구',
      '足球|篮球|排球|棒球|网球|羽毛球|乒乓球|桌球',
    ),
  ],
  [
    'other',
    cues(
      'workout|training|hiit|boxing|judo|karate|bjj|climbing|bouldering|rowing|hike|dance|zumba|golf',
      'entreno|entrenamiento|boxeo|escalada|entrainement|boxe|escalade|danse',
      'トレーニング|練習|ボクシング|柔道|운동|훈련|복싱|클라이밍|训练|锻炼|拳击|攀岩',
    ),
  ],
];

const GAME_WORDS = cues(
  'match|game|fixture|tournament|league|race|vs',
  'partido|torneo|liga|tournoi',
  '試合|大会|경기|시합|대회|比赛|联赛|球赛',
);

/** The kind of training that a name speaks of, in any of the app's languages. */
export function sportIn(name: string): Sport | null {
  const { key } = foldText(name);
  return SPORT_WORDS.find(([, words]) => words.test(key))?.[0] ?? null;
}

export function namesGame(name: string): boolean {
  return GAME_WORDS.test(foldText(name).key);
}
