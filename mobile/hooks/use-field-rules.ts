import { isWithin, MAX_NAME_LENGTH, type Range } from '@tracker/core/records/limits';
import { parseEnergy, parseNumber } from '@tracker/core/text/numbers';
import { useTranslation } from 'react-i18next';

import { useFormat } from './use-format';
import { useLocale } from './use-locale';

export interface NumberRule {
  range: Range;
  isOptional?: boolean;
  /** Also accepts "837 kJ". */
  isEnergy?: boolean;
}

interface FieldRules {
  /** Null for an empty or unreadable field. */
  readNumber(typed: string, rule: NumberRule): number | null;
  numberError(typed: string, rule: NumberRule): string | undefined;
  nameError(typed: string): string | undefined;
}

/** Reads and checks what people type, against the ranges that the server enforces. */
export function useFieldRules(): FieldRules {
  const { t } = useTranslation();
  const locale = useLocale();
  const format = useFormat();
  const readNumber: FieldRules['readNumber'] = (typed, { isEnergy }) =>
    (isEnergy ? parseEnergy : parseNumber)(typed, locale);
  return {
    readNumber,
    numberError: (typed, rule) => {
      if (typed.trim() === '' && rule.isOptional) return undefined;
      const value = readNumber(typed, rule);
      if (value !== null && isWithin(value, rule.range)) return undefined;
      return t('common.numberRange', {
        min: format.number(rule.range.min, 2),
        max: format.number(rule.range.max),
      });
    },
    nameError: (typed) => {
      if (typed.trim() === '') return t('common.nameRequired');
      return typed.trim().length > MAX_NAME_LENGTH
        ? t('common.tooLong', { max: format.number(MAX_NAME_LENGTH) })
        : undefined;
    },
  };
}
