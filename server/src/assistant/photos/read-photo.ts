import { UNSAID } from '@tracker/core/messages/when';
import type { DietTag } from '@tracker/core/records/vocabulary';

import type { FoodMention } from '../../foods/mention';
import type { Model } from '../../model/model';
import type { Turn } from '../account-view';
import { photoAnswerSchema, type PhotoAnswer } from '../model-reader/answer-schema';
import { FoodChoices } from '../model-reader/food-choices';
import { MENU_INSTRUCTIONS, PLATE_INSTRUCTIONS } from '../model-reader/instructions';
import { EMPTY_READING, type MealPart, type Reading } from '../reading';
import { readConcern } from '../safety/read-concern';
import { isJpeg } from './photo-checks';

interface Seen {
  mention: FoodMention;
  description: string;
  dietTags: DietTag[];
}

function foodsSeen({ foods }: PhotoAnswer, choices: FoodChoices): Seen[] {
  const readFood = choices.reader();
  return foods.map((food) => ({
    mention: {
      food: readFood(food),
      said: food.said.trim(),
      amount: food.grams === null ? null : { quantity: Math.round(food.grams), unit: 'g' },
      stated: null,
      role: 'main',
    },
    description: food.description ?? '',
    dietTags: food.newFood?.dietTags ?? [],
  }));
}

function plateReading(seen: Seen[], { request }: Turn): Reading {
  const parts = seen.map(({ mention }): MealPart => ({ kind: 'food', mention }));
  const concern = readConcern(request.text, request.locale);
  return { ...EMPTY_READING, concern, meals: parts.length > 0 ? [{ when: UNSAID, parts }] : [] };
}

function menuReading(seen: Seen[]): Reading {
  const menu = seen.map(({ mention, ...contents }) => ({
    name: mention.said,
    foods: [mention],
    ...contents,
  }));
  return { ...EMPTY_READING, menu };
}

/** A plate or a menu, read by a model. The photo goes to it and nowhere else. */
export async function readPhoto(model: Model, turn: Turn): Promise<Reading | null> {
  const { kind, photo, text, locale } = turn.request;
  const isPlate = kind === 'plate';
  const isReadable = photo ? isJpeg(photo) : !isPlate && text.trim() !== '';
  if (!isReadable) return null;
  const choices = new FoodChoices(turn);
  return model.ask({
    name: isPlate ? 'plate' : 'menu',
    instructions: isPlate ? PLATE_INSTRUCTIONS : MENU_INSTRUCTIONS,
    data: { locale, ...choices.shown, message: text },
    jpeg: photo,
    schema: photoAnswerSchema,
    accept: (answer) => {
      const seen = foodsSeen(answer, choices);
      return isPlate ? plateReading(seen, turn) : menuReading(seen);
    },
  });
}
