import type { Cues } from '@tracker/core/text/cues';

/** What tells a clause about the user's own eating from one that only mentions food. */
export interface EatingWords {
  /** A new clause starts at these without punctuation, or ends after those. */
  opening: Cues;
  closing: Cues;
  /** The verb follows its foods, so it can govern a list that comes before it. */
  verbComesLast: boolean;
  ate: Cues;
  /** Looks like a denial or a wish but tells of eating: "couldn't resist", "nothing but". */
  harmless: Cues;
  /** Looks like a question but tells of a meal: "can you log", "maybe". */
  request: Cues;
  skipped: Cues;
  /** Plans, wishes and suppositions. */
  planned: Cues;
  /** Someone else ate it. */
  others: Cues;
  /** Overrides `others`: the user had some too. */
  shared: Cues;
  /** Talk about food in general: prices, recipes, shopping. */
  aside: Cues;
  /** A turn to something else, which the verdict on a list does not reach. */
  contrast: Cues;
  /** Next to a usual, says that something else was eaten in its place. */
  insteadOf: Cues;
  /** Takes back the clauses before: "but I didn't". */
  retracted: Cues;
  /** Turns the wish or the other person's food before into a meal: "so I had one". */
  gaveIn: Cues;
}

/** What marks a correction. Each is taken out of the text before its foods are read. */
export interface CorrectionWords {
  cancel: Cues;
  /** "Actually", "sorry", "make that". */
  fix: Cues;
  /** Takes back what the same message has just said: "no wait", "I mean". */
  rather: Cues;
  /** "It was", which can put another food in the card's place. */
  itWas: Cues;
  /** "Is" and "was" after an item's name. */
  is: Cues;
  swap: Cues;
  /** In a swap, stands between the food that goes and the one that comes. */
  swapSides: Cues;
  remove: Cues;
  /** A removal that can only be meant as one, so that not finding the food is worth saying. */
  erase: Cues;
  /** "I left": what follows comes off. */
  leftOver: Cues;
  /** After an item's name, says that it was not eaten: "wasn't mine". */
  denied: Cues;
  /** "Just the pasta". */
  only: Cues;
  /** Makes a figure that of one piece. */
  each: Cues;
  /** "And", "also": an addition if the card is recent. */
  also: Cues;
  /** "With it", "forgot": an addition whenever it comes. */
  withIt: Cues;
  /** "Another", "one more". */
  more: Cues;
  /** Makes a number a multiple of what is there: "double". */
  multiple: Cues;
  /** Marks another meal: "just had", "later". */
  fresh: Cues;
}

export interface ReplyWords {
  /** A usual's name stands between a match of each. */
  beforeName: Cues;
  afterName: Cues;
  /** Saving with no name given. */
  save: Cues;
  yes: Cues;
  replace: Cues;
  /** From "the first". */
  ordinals: Cues[];
  last: Cues;
  /** A whole answer that picks every choice: "both". */
  all: Cues;
  /** "I'll have", "sounds good". */
  picking: Cues;
  /** Questions the card's numbers without giving others: "that seems high". */
  doubt: Cues;
  greeting: Cues;
  thanks: Cues;
  farewell: Cues;
}

export interface TalkWords {
  eating: EatingWords;
  correction: CorrectionWords;
  reply: ReplyWords;
}
