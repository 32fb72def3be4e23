import type { Nutrition } from '@tracker/core/records/meals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';

import { Copy } from './copy';
import { Stack } from './layout';
import { MacroPills } from './macro-pills';

interface NutritionSummaryProps {
  nutrition: Nutrition;
  note: string;
  otherNames: string[];
}

/** The head of a food's or a usual's action sheet. */
export function NutritionSummary({ nutrition, note, otherNames }: NutritionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack $gap={8}>
      <Copy kind="display">{format.kcal(nutrition.kcal)}</Copy>
      <MacroPills nutrition={nutrition} />
      <Copy kind="note" ink="copyQuiet">
        {note}
        {otherNames.length > 0 && `\n${t('lists.otherNames', { names: otherNames.join(' · ') })}`}
      </Copy>
    </Stack>
  );
}
