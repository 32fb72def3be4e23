import type { Phrases } from '../phrases';
import type { Slot } from '../when';

/** The small words around a food's name. In clock and "ago" phrases, `%` is a number up to twelve. */
export interface MessageWords {
  /** Which side of a food's name the words that narrow it go: "chocolate shake", "batido de fresa". */
  modifiersGo: 'before' | 'after';
  /** Which side its count usually goes. */
  countsGo: 'before' | 'after';
  /** A time always comes before what it is the time of. */
  timesGoFirst: boolean;
  /** "usual", "as always". */
  habit: Phrases;
  mine: Phrases;
  /** Words that change nothing: "I just had", "please log". */
  filler: Phrases;
  /** Words that are no part of a name, but may change what the message means. */
  grammar: Phrases;
  /** Words that can tie a modifier to a name: "de", "の". */
  link: Phrases;
  joiner: Phrases;
  /** "same as", which points into the diary. */
  same: Phrases;
  again: Phrases;
  /** "And a half" is listed under 1.5, which is what it means with no number before it. */
  numbers: Record<number, Phrases>;
  /** Units that count whole servings. */
  counter: Phrases;
  /** Units that make a number something other than a count. */
  measure: Phrases;
  /** Today, yesterday, and so on backwards. */
  days: Phrases[];
  /** From Sunday. */
  weekdays: Phrases[];
  /** From January. Empty where months are numbered. */
  months: Phrases[];
  /** With the month's name as `@`, or with its number first. */
  date: Phrases;
  lastWeek: Phrases;
  slots: Record<Slot, Phrases>;
  /** Phrases that give a day and a slot at once. */
  moments: [Phrases, daysAgo: number, Slot][];
  clock: Phrases;
  halfPast: Phrases;
  quarterPast?: Phrases;
  quarterTo?: Phrases;
  am: Phrases;
  pm: Phrases;
  daysAgo: Phrases;
  weeksAgo: Phrases;
  /** Half an hour ago, and an hour and a half ago. */
  halfHoursAgo: [Phrases, Phrases];
  hoursAgo: Phrases;
  minutesAgo: Phrases;
  /** Phrases in which a time or a number is only part of a name. */
  lookalikes: Phrases;
}
