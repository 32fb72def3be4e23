import { useNavigation } from '@react-navigation/native';
import { mealFromItems } from '@tracker/core/cards/meal';
import { nutrientOverLimit } from '@tracker/core/diary/nutrition';
import { foodFromLabel, itemFromLabel } from '@tracker/core/labels/label-food';
import type { Label } from '@tracker/core/labels/read-label';
import { RANGES } from '@tracker/core/records/limits';
import type { FoodDraft, MealItem } from '@tracker/core/records/meals';
import { useFormik, type FormikContextType } from 'formik';
import { useTranslation } from 'react-i18next';

import { useFieldRules, type NumberRule } from '@/hooks/use-field-rules';
import { useFormat } from '@/hooks/use-format';
import { useTypedNutrition, type TypedNutrition } from '@/hooks/use-typed-nutrition';
import { currentAccount } from '@/stores/account';
import { logNow } from '@/stores/logging';
import { rowsOf, save } from '@/stores/records';
import { deviceTimeZone } from '@/utils/time-zone';

export const AMOUNT_RULE: NumberRule = { range: RANGES.quantity };

interface LabelValues {
  name: string;
  basis: Label['basis'];
  nutrition: TypedNutrition;
  amount: string;
}

interface LabelForm {
  form: FormikContextType<LabelValues>;
  /** What would be logged, or null while a field is wrong. */
  item: MealItem | null;
  chooseBasis(basis: Label['basis']): void;
}

export function useLabelForm(label: Label): LabelForm {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const typing = useTypedNutrition();
  const { readNumber } = useFieldRules();

  const usualAmount = (basis: Label['basis']): string =>
    format.typed(basis === 'serving' ? 1 : (label.servingGrams ?? 100));

  function readValues(values: LabelValues): { food: FoodDraft; item: MealItem } | null {
    const nutrition = typing.read(values.nutrition);
    const amount = readNumber(values.amount, AMOUNT_RULE);
    if (!nutrition || !amount) return null;
    const name = values.name.trim() || t('camera.label.unnamed', { kcal: format.kcal(nutrition.kcal) });
    const checked = { name, nutrition, basis: values.basis, servingGrams: label.servingGrams };
    const food = foodFromLabel(checked, currentAccount().userId, rowsOf('food'));
    const item = itemFromLabel(food, amount);
    return item && { food, item };
  }

  const form = useFormik<LabelValues>({
    initialValues: {
      name: '',
      basis: label.basis,
      nutrition: typing.type({ ...label.values, kcal: label.values.kcal ?? undefined }),
      amount: usualAmount(label.basis),
    },
    validate: (values) => {
      const item = readValues(values)?.item;
      if (!item || !nutrientOverLimit(item)) return {};
      return {
        amount: t('camera.label.overLimit', {
          kcal: format.kcal(RANGES.kcal.max),
          grams: format.grams(RANGES.macroG.max),
        }),
      };
    },
    onSubmit: (values) => {
      const eaten = readValues(values);
      if (!eaten) return;
      save({ put: [{ ...eaten.food, table: 'food' }] });
      logNow(
        mealFromItems([eaten.item], {
          eatenAt: new Date().toISOString(),
          timeZone: deviceTimeZone(),
          source: 'label',
        }),
      );
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    },
  });

  return {
    form,
    item: readValues(form.values)?.item ?? null,
    chooseBasis: (basis) => void form.setValues({ ...form.values, basis, amount: usualAmount(basis) }),
  };
}
