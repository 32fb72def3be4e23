import type { Phrases } from '../../wording/phrasebook';
import type { SentenceKey } from './keys';

export const en: Phrases<SentenceKey> = {
  estimate: {
    warm: [
      "Here's my best estimate.",
      'That comes to about this.',
      "I wasn't there, but I make it this.",
      'Roughly this, going by ordinary portions.',
      'My honest guess. Tell me if a portion is off.',
    ],
    soft: [
      "Thanks for telling me. Here's my estimate.",
      "Here's what I have. We can change anything you like.",
      'I hope it was good. Does this look about right?',
      'This is my estimate. Take your time checking it.',
    ],
    sharp: [
      'Estimate below. Check it.',
      'The numbers, unvarnished.',
      'Counted. Argue if you must.',
      'There it is. Confirm or correct.',
    ],
  },
  known: {
    warm: ['Here it is, no guessing needed.', 'These numbers I know.', "Easy one. Confirm if it's right."],
    soft: ["Here it is, whenever you're ready.", 'Thank you, that made it easy. Have a look.'],
    sharp: ['No guesswork. Confirm it.', 'Known numbers. Your move.'],
  },
  usual: {
    warm: ['The usual.', 'An old friend.', "A classic. Confirm if it's right.", 'If it works, it works.'],
    soft: [
      "Here's your usual. Confirm when you're ready.",
      'One of your favourites. Here it is.',
      'Something familiar. I hope you enjoyed it.',
    ],
    sharp: ['The usual. Shocking.', "Consistent, I'll give you that.", 'Same again. Confirm it.'],
  },
  updated: {
    warm: ['Fair enough. Here it is again.', 'Amended.', "That's the new version."],
    soft: ["No problem at all. Here's the new version.", 'Thanks for telling me. Is this better?'],
    sharp: ['Fixed.', 'Take two. Check it.'],
  },
  change: {
    warm: [
      "Here's the change. Confirm to update your diary.",
      "Before and after. Confirm and I'll swap them.",
    ],
    soft: [
      "Of course. Confirm when you're ready and your diary will change.",
      "That's easy to fix. Here's what would change.",
    ],
    sharp: ['Before, after. Confirm to change it.', 'Revised. It needs your Confirm.'],
  },
  deletion: {
    warm: 'Confirm and it comes out of your diary.',
    soft: 'Of course. Confirm and it will be taken out of your diary.',
    sharp: 'Confirm to delete it.',
  },
  dropped: {
    warm: ['Dropped. Your diary is as it was.', 'Gone. We never spoke of it.'],
    soft: "That's fine, I've put it aside. Your diary hasn't changed.",
    sharp: 'Binned. Diary unchanged.',
  },
  unchanged: "That's how it stands already.",
  greeting: {
    warm: ['Hello. What have you eaten?', "Hello there. Tell me a meal, or ask what's left."],
    soft: "Hello, it's good to see you. Tell me about a meal whenever you like.",
    sharp: 'Hello. What did you eat?',
  },
  thanks: {
    warm: ['Any time.', "That's what I'm here for."],
    soft: ["You're very welcome.", "I'm glad to help."],
    sharp: ['Just doing the sums.', 'Noted, with mild pride.'],
  },
  farewell: {
    warm: 'See you at the next meal.',
    soft: "Take care. I'm here whenever you need me.",
    sharp: 'Later. The diary will keep.',
  },
  okay: {
    warm: ['Right you are.', 'Good.'],
    soft: "All right. I'm here if you need anything.",
    sharp: 'Fine.',
  },
  noMeal: {
    warm: [
      'Nothing to add, then. Tell me when you eat something.',
      "That doesn't sound like a meal of yours, so the diary stays as it is.",
    ],
    soft: "Thanks for telling me. I haven't added anything; just say when you've eaten.",
    sharp: ['Not eaten, not counted.', 'No meal there. Tell me when there is one.'],
  },
  doubt: 'It’s only an estimate. Tell me the amount, or the kcal you’d put on it, and I’ll use that.',
  offTopic: 'I have no answer to that one. I can log a meal, say what’s left or suggest what to eat.',
  nothingToChange: "I can't find anything like that to change. Tell me the meal, or tap its entry on Today.",
  which: { warm: 'Which one?', soft: 'Which one did you mean?', sharp: 'Which?' },
  unknownUsual:
    "I don't have a usual called “{name}”. Tell me what was in it, and then say “save that as …”.",
  noUsuals: 'You have no usuals yet. Tell me what you had, and then say “save that as …”.',
  noHistory: "I can't find that meal in the last month of your diary. What was in it?",
  notInMeal: "I couldn't take out “{name}”, as I don't see it in there.",
  cannotScale: "I don't know the weight of “{name}”, so its amount is unchanged. Give me servings or kcal.",
  notCounted: "Not counted, as I can't place it: {names}. Give me a rough figure in kcal and I'll use that.",
  overKcal:
    'That comes to {value} kcal, and one entry holds at most {limit}. Correct the amount, or tell it as separate meals.',
  overMacro:
    'That comes to {value} g of one macro, and one entry holds at most {limit} g. Correct the amount, or tell it as separate meals.',
  tooManyItems: "That's more than {limit} items. Send it in a few shorter messages.",
  saved: {
    warm: 'Saved as “{name}”. The name will do from now on.',
    soft: "I've saved it as “{name}”. Next time, just say its name.",
    sharp: '“{name}” saved. Less typing for you.',
  },
  nameTaken:
    'You already have a usual called “{name}”. Say “replace”, or pick another name with “call it …”.',
  replaceChoice: 'Replace',
  nothingToSave: 'Tell me one meal first, and then I can save it as a usual.',
  failed: "Couldn't read that, try again or type it",
};
