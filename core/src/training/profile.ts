import { cues, foldText, type Cues } from '../text/cues';
import { sportIn, type Sport } from './sports';

export type Goal = 'strength' | 'endurance' | 'leanness' | 'general';

/** What the assistant's memory says about how this person wants to train. */
export interface Profile {
  goal: Goal;
  hasGym: boolean;
  /** Training days a week, commitments included, where the user has named a number. */
  daysPerWeek: number | null;
  favouriteCardio: Sport | null;
  dislikedCardio: Sport | null;
}

const GOAL_WORDS: readonly (readonly [Goal, Cues])[] = [
  [
    'endurance',
    cues(
      'marathon|triathlon|5k|10k|endurance|stamina|maraton|triatlon|resistencia',
      'マラソン|持久力|마라톤|지구력|马拉松|耐力',
    ),
  ],
  [
    'strength',
    cues(
      'muscle*|strong*|strength|bulk*|musculo*|muscular|fuerza|fuerte|force|prise de masse',
      '筋肉|筋力|増量|근육|근력|벌크|增肌|肌肉|力量',
    ),
  ],
  [
    'leanness',
    cues(
      'los(e|ing)~(weight|fat|kg|kilo*|lb*|pounds)|(weight|fat) loss|lean*',
      'adelgazar|(perder|bajar)~(peso|grasa|kg|kilo*)|maigrir|perdre~(poids|kg|kilo*)',
      '減量|痩せ|やせ|ダイエット|감량|다이어트|살~빼|减肥|减重|减脂',
    ),
  ],
];
const NO_GYM = cues(
  "(train*|work* out|exercis*) at home|home workout*|(no|without a|don't have a) (gym|equipment)",
  'entren* en casa|sin gimnasio|entrain* a la maison|sans (salle|materiel)',
  '(家|自宅)で~(トレ|運動)|宅トレ|홈트|집에서 운동|(在家|居家)~(练|运动|健身)',
);
const TRAINS = cues('train*|work* out|exercis*|entren*|ejercicio|entrain*|sport', 'トレ|運動|운동|练|运动');
const PER_WEEK = cues(
  '# (days|times|x) (a|per) week|# (dias|veces) (a la|por) semana|# (jours|fois) par semaine',
  '週[に]#(回|日)|주[에] #(회|일|번)|(每|一)(周|週)~#(次|天)',
);
const DISLIKES = cues(
  "hate*|dislike*|(not|n't|don't) (like|enjoy)|avoid*|odi*|no (me|le|te) gusta|detest*|aime* pas",
  '嫌い|苦手|싫|讨厌|不喜欢',
);

function daysPerWeekIn(key: string): number | null {
  const span = TRAINS.test(key) || sportIn(key) === 'strength' ? PER_WEEK.find(key) : null;
  return span && Number(/\d+/.exec(key.slice(span.start, span.end))?.[0]);
}

/** Notes come newest first, and the newest wins. */
export function readProfile(notes: readonly string[]): Profile {
  const keys = notes.map((note) => foldText(note).key);
  const liked = keys.filter((key) => !DISLIKES.test(key));
  const cardioIn = (among: string[]): Sport | null =>
    among.map(sportIn).find((sport) => sport === 'running' || sport === 'cycling') ?? null;
  const goals = liked.map((key) => GOAL_WORDS.find(([, words]) => words.test(key))?.[0]);
  return {
    goal: goals.find(Boolean) ?? 'general',
    hasGym: !keys.some((key) => NO_GYM.test(key)),
    daysPerWeek: keys.map(daysPerWeekIn).find(Boolean) ?? null,
    favouriteCardio: cardioIn(liked),
    dislikedCardio: cardioIn(keys.filter((key) => DISLIKES.test(key))),
  };
}
