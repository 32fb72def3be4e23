import { MACRO_TARGET } from '@tracker/core/diary/budget';
import { MACROS } from '@tracker/core/diary/nutrition';
import { RANGES } from '@tracker/core/records/limits';
import type { Targets } from '@tracker/core/records/meals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/form-field';
import { Cell, Row } from '@/components/layout';
import { useFieldRules, type NumberRule } from '@/hooks/use-field-rules';

export type TypedTargets = Record<keyof Targets, string>;

const CALORIE_RULE: NumberRule = { range: RANGES.calorieTarget, isEnergy: true };
const MACRO_RULE: NumberRule = { range: RANGES.macroTarget };

export function typeTargets({ calorieTarget, proteinTarget, carbTarget, fatTarget }: Targets): TypedTargets {
  return {
    calorieTarget: `${calorieTarget}`,
    proteinTarget: `${proteinTarget}`,
    carbTarget: `${carbTarget}`,
    fatTarget: `${fatTarget}`,
  };
}

/** For a form that has passed validation. */
export function useReadTargets(): (typed: TypedTargets) => Targets {
  const { readNumber } = useFieldRules();
  const read = (typed: string, rule: NumberRule): number => Math.round(readNumber(typed, rule) ?? 0);
  return (typed) => ({
    calorieTarget: read(typed.calorieTarget, CALORIE_RULE),
    proteinTarget: read(typed.proteinTarget, MACRO_RULE),
    carbTarget: read(typed.carbTarget, MACRO_RULE),
    fatTarget: read(typed.fatTarget, MACRO_RULE),
  });
}

export function SettingsTargetFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row $wrap $top>
      <Cell $basis={112}>
        <NumberField name="calorieTarget" label={t('common.nutrientField.kcal')} rule={CALORIE_RULE} />
      </Cell>
      {MACROS.map((macro) => (
        <Cell key={macro} $basis={112}>
          <NumberField
            name={MACRO_TARGET[macro]}
            label={t(`common.nutrientField.${macro}`)}
            rule={MACRO_RULE}
          />
        </Cell>
      ))}
    </Row>
  );
}
