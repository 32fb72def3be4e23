import { macroMismatch, NUTRIENTS, type Nutrient } from '@tracker/core/diary/nutrition';
import { getIn, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { nutrientRule, useTypedNutrition, type TypedNutrition } from '@/hooks/use-typed-nutrition';

import { NumberField } from './form-field';
import { Cell, Row, Stack } from './layout';
import { Notice } from './notice';

interface NutritionFieldsProps {
  /** Where the form keeps its `TypedNutrition`. */
  name: string;
  /** Replaces the plain update, for forms in which one number moves others. */
  onChange?: (typed: TypedNutrition) => void;
}

/** The four numbers, with their limits and the macro warning. */
export function NutritionFields({ name, onChange }: NutritionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, setFieldValue } = useFormikContext();
  const typed = getIn(values, name) as TypedNutrition;
  const nutrition = useTypedNutrition().read(typed);
  const mismatch = nutrition && macroMismatch(nutrition);
  const change = (nutrient: Nutrient, text: string): void => {
    const changed = { ...typed, [nutrient]: text };
    if (onChange) onChange(changed);
    else void setFieldValue(name, changed);
  };
  return (
    <Stack>
      <Row $wrap $top>
        {NUTRIENTS.map((nutrient) => (
          <Cell key={nutrient} $basis={112}>
            <NumberField
              name={`${name}.${nutrient}`}
              label={t(`common.nutrientField.${nutrient}`)}
              rule={nutrientRule(nutrient)}
              onChangeText={(text) => change(nutrient, text)}
            />
          </Cell>
        ))}
      </Row>
      {mismatch && (
        <Notice
          mood="caution"
          text={t(`entry.mismatch.${mismatch.likelyCause ?? 'unexplained'}`, {
            kcal: format.kcal(mismatch.macroKcal),
          })}
        />
      )}
    </Stack>
  );
}
