import { MACROS, type Macro } from '@tracker/core/diary/nutrition';
import type { Nutrition } from '@tracker/core/records/meals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MACRO_COLORS } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useWindowSize } from '@/hooks/use-window-size';

import { Row } from './layout';
import { Pill } from './pill';

/** "Protein 25 g". A control that holds the pills needs the same words in its label. */
export function useMacroText(nutrition: Nutrition): (macro: Macro) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useWindowSize().isTight ? 'nutrientShort' : 'nutrient';
  return (macro) => `${t(`common.${names}.${macro}`)} ${format.grams(nutrition[macro])}`;
}

export function MacroPills({ nutrition }: { nutrition: Nutrition }): ReactNode {
  const textOf = useMacroText(nutrition);
  return (
    <Row $gap={4} $wrap>
      {MACROS.map((macro) => (
        <Pill
          key={macro}
          text={textOf(macro)}
          surface={MACRO_COLORS[macro].wash}
          ink={MACRO_COLORS[macro].ink}
        />
      ))}
    </Row>
  );
}
