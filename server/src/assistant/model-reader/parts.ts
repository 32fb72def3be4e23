import { NUTRIENTS } from '@tracker/core/diary/nutrition';
import { isMeasured } from '@tracker/core/foods/food-items';
import { UNSAID } from '@tracker/core/messages/when';
import { normaliseDigits } from '@tracker/core/text/numbers';

import type { Amount, FoodMention, StatedNumbers } from '../../foods/mention';
import { readFoods } from '../../foods/read-foods';
import { InvalidAnswer } from '../../model/model';
import type { MealPart } from '../reading';
import type { PartAnswer, StatedAnswer } from './answer-schema';
import type { Briefing } from './briefing';
import type { FoodChoices } from './food-choices';

const KJ_PER_KCAL = 4.184;
// Converting from kJ may round either way.
const FIGURE_SLACK = 1;
// Above this, a bare count that equals a weight in the message is that weight misread.
const LARGEST_LIKELY_COUNT = 12;

/** Every number that the user may have meant as a figure, in digits or in words. */
function figuresIn(text: string, mentions: FoodMention[]): number[] {
  const written = normaliseDigits(text).match(/\d+(?:[.,]\d+)?/g) ?? [];
  const numbers = written
    .flatMap((digits) => [digits.replace(',', '.'), digits.replace(/\D/, '')])
    .map(Number);
  const read = mentions.flatMap(({ stated }) => NUTRIENTS.flatMap((nutrient) => stated?.[nutrient] ?? []));
  return [...read, ...numbers, ...numbers.map((number) => number / KJ_PER_KCAL)];
}

/** Turns the parts of one answer into a reading's, and holds their numbers to what the user wrote. */
export class PartReader {
  private readonly readFood: ReturnType<FoodChoices['reader']>;
  private readonly figures: number[];
  private readonly measures: Amount[];

  constructor(private readonly briefing: Briefing) {
    const { text, locale } = briefing.turn.request;
    // An answer to the assistant's question is read together with the message before it.
    const said = [briefing.talk.at(-1)?.user ?? '', text].join('\n');
    this.readFood = briefing.foods.reader();
    this.figures = figuresIn(said, readFoods(said, locale, []));
    const amounts = readFoods(text, locale, []).flatMap(({ amount }) => amount ?? []);
    const isAlsoCount = ({ quantity }: Amount): boolean =>
      amounts.some((amount) => amount.quantity === quantity && !isMeasured(amount.unit));
    this.measures = amounts.filter(
      (amount) => amount.quantity > LARGEST_LIKELY_COUNT && !isAlsoCount(amount),
    );
  }

  amount(amount: Amount | null): Amount | null {
    const measure = this.measures.find(({ quantity }) => quantity === amount?.quantity);
    if (amount && measure && !isMeasured(amount.unit)) {
      throw new InvalidAnswer(`The message says ${measure.quantity} ${measure.unit}, which is not a count.`);
    }
    return amount;
  }

  /** A card shows these as the user's own numbers, so a model must not slip its estimate in. */
  stated(answer: StatedAnswer | null): StatedNumbers | null {
    if (!answer || NUTRIENTS.every((nutrient) => answer[nutrient] === null)) return null;
    const stated: StatedNumbers = { per: answer.per };
    for (const nutrient of NUTRIENTS) {
      const value = answer[nutrient];
      if (value === null) continue;
      if (!this.figures.some((figure) => Math.abs(figure - value) < FIGURE_SLACK)) {
        throw new InvalidAnswer(`The user did not state ${nutrient} ${value}.`);
      }
      stated[nutrient] = value;
    }
    return stated;
  }

  part(answer: PartAnswer): MealPart {
    const { kind, said, ids, newFood, from, role } = answer;
    const amount = this.amount(answer.amount);
    const stated = this.stated(answer.stated);
    const isMultiple = amount !== null && !isMeasured(amount.unit);
    const times = isMultiple ? amount.quantity : 1;
    switch (kind) {
      case 'food': {
        if (ids.length > 1) throw new InvalidAnswer('A food has one id at most.');
        if (!said.trim() && !stated) throw new InvalidAnswer('A food needs its name in said.');
        const food = this.readFood({ said, id: ids[0] ?? null, newFood });
        return { kind, mention: { food, said, amount, stated, role } };
      }
      case 'usual': {
        const usualIds = [...new Set(ids)].map((id) => this.briefing.usuals.pick(id).id);
        return { kind, usualIds, said, times, amount: isMultiple ? null : amount, stated };
      }
      case 'suggestion':
        return { kind, index: this.briefing.suggestions.pick(ids[0] ?? '').index, times };
      case 'history':
        return { kind, from: from ?? UNSAID, times };
    }
  }

  parts(answers: readonly PartAnswer[]): MealPart[] {
    return answers.map((answer) => this.part(answer));
  }
}
