import { fitItemsTo, mealName, scaleItem } from '@tracker/core/cards/meal';
import { instantAt, localClock } from '@tracker/core/diary/days';
import { NUTRIENTS, sumNutrition } from '@tracker/core/diary/nutrition';
import { correctFood } from '@tracker/core/foods/food-edits';
import { currentFood } from '@tracker/core/foods/merged-foods';
import { isWithin, RANGES } from '@tracker/core/records/limits';
import type { FoodDraft, Meal, MealItem } from '@tracker/core/records/meals';
import type { Draft } from '@tracker/core/records/rows';
import type { Changes } from '@tracker/core/sync/changes';
import { useFormik, type FormikContextType } from 'formik';

import { useFieldRules, type NumberRule } from '@/hooks/use-field-rules';
import { useFormat } from '@/hooks/use-format';
import { useTypedNutrition, type TypedNutrition } from '@/hooks/use-typed-nutrition';
import { useRows } from '@/stores/records';

export const AMOUNT_RULE: NumberRule = { range: RANGES.quantity };

export type AmountField = 'quantity' | 'grams';

export interface ItemValues extends Record<AmountField, string> {
  numbers: TypedNutrition;
  original: MealItem;
  /** The item as the fields last validly described it. */
  current: MealItem;
  /** What a new amount scales from, so that typing "1", "15", "150" does not pile up rounding. */
  anchor: MealItem;
  useFromNowOn: boolean;
}

export interface EntryValues {
  name: string;
  day: string;
  clock: string;
  totals: TypedNutrition;
  items: ItemValues[];
  /** The items before the totals were typed in, whose shares new totals keep. */
  proportions: MealItem[];
  isUsual: boolean;
}

export interface EntryEditor {
  form: FormikContextType<EntryValues>;
  changeAmount(position: number, field: AmountField, typed: string): void;
  changeNumbers(position: number, typed: TypedNutrition): void;
  changeTotals(typed: TypedNutrition): void;
  removeItem(position: number): void;
  /** Whether the item has been changed and has a Food that could learn from it. */
  canRemember(item: ItemValues): boolean;
}

interface EntryFormOptions {
  meal: Meal;
  /** A new entry starts with empty numbers, not zeros. */
  isBlank?: boolean;
  isUsual?: boolean;
  /** Foods that a card would create. */
  offeredFoods?: FoodDraft[];
  onSubmit(result: { meal: Meal; foodChanges: Changes; isUsual: boolean }): void;
}

/** The form behind Entry Edit and a card's Edit. Items and totals move together, whichever is typed in. */
export function useEntryForm({
  meal,
  isBlank,
  isUsual = false,
  offeredFoods = [],
  onSubmit,
}: EntryFormOptions): EntryEditor {
  const format = useFormat();
  const { readNumber } = useFieldRules();
  const nutrition = useTypedNutrition();
  const ownFoods = useRows('food');

  const foodOf = ({ foodId }: MealItem): FoodDraft | undefined =>
    foodId ? currentFood(foodId, [...ownFoods, ...offeredFoods]) : undefined;
  const shown = (item: MealItem): Pick<ItemValues, 'current' | 'numbers' | AmountField> => ({
    current: item,
    numbers: nutrition.type(item),
    quantity: format.typed(item.quantity),
    grams: format.typed(item.grams),
  });
  const canRemember = ({ original, current }: ItemValues): boolean =>
    foodOf(original) !== undefined &&
    (current.grams !== original.grams ||
      NUTRIENTS.some((nutrient) => current[nutrient] !== original[nutrient]));

  function correctedFoods(items: ItemValues[]): Draft<'food'>[] {
    return items
      .filter((item) => item.useFromNowOn && canRemember(item))
      .map(({ original, current }) => ({
        ...correctFood(foodOf(original)!, original, current),
        table: 'food',
      }));
  }

  const clock = localClock(meal.eatenAt, meal.timeZone);
  const form = useFormik<EntryValues>({
    initialValues: {
      name: meal.name,
      day: meal.day,
      clock,
      totals: nutrition.type(isBlank ? {} : meal),
      items: meal.items.map((item) => ({
        ...shown(item),
        original: item,
        anchor: item,
        useFromNowOn: false,
      })),
      proportions: meal.items,
      isUsual,
    },
    onSubmit: (values) => {
      // An untouched time keeps its instant, which the clock alone cannot give in the hour that repeats.
      const isSameTime = values.day === meal.day && values.clock === clock;
      const eatenAt = isSameTime ? meal.eatenAt : instantAt(values.day, values.clock, meal.timeZone);
      const items = values.items.map((item) => item.current);
      onSubmit({
        meal: {
          ...meal,
          ...nutrition.read(values.totals),
          name: values.name.trim(),
          day: values.day,
          eatenAt,
          items,
        },
        foodChanges: { put: correctedFoods(values.items) },
        isUsual: values.isUsual,
      });
    },
  });
  const { values } = form;

  function setItems(items: ItemValues[]): void {
    const proportions = items.map((item) => item.current);
    const isNamedByItems = values.name === mealName(values.items.map((item) => item.current));
    void form.setValues({
      ...values,
      items,
      proportions,
      name: isNamedByItems ? mealName(proportions) : values.name,
      totals: nutrition.type(sumNutrition(proportions)),
    });
  }

  function changeItem(position: number, change: (item: ItemValues) => Partial<ItemValues>): void {
    setItems(values.items.map((item, index) => (index === position ? { ...item, ...change(item) } : item)));
  }

  return {
    form,
    canRemember,
    removeItem: (position) => setItems(values.items.filter((_, index) => index !== position)),
    changeAmount: (position, field, typed) =>
      changeItem(position, ({ anchor }) => {
        const amount = readNumber(typed, AMOUNT_RULE);
        const from = anchor[field];
        if (amount === null || !from || !isWithin(amount, AMOUNT_RULE.range)) return { [field]: typed };
        return { ...shown(scaleItem(anchor, amount / from)), [field]: typed };
      }),
    changeNumbers: (position, numbers) =>
      changeItem(position, ({ current }) => {
        const read = nutrition.read(numbers);
        const stated: MealItem = read ? { ...current, ...read, origin: 'stated' } : current;
        return { numbers, current: stated, anchor: stated };
      }),
    changeTotals: (totals) => {
      const read = nutrition.read(totals);
      const fitted = read ? fitItemsTo(read, values.proportions) : [];
      const items = values.items.map((item, index) => {
        const anchor = fitted[index];
        return anchor ? { ...item, ...shown(anchor), anchor } : item;
      });
      void form.setValues({ ...values, totals, items });
    },
  };
}
