import { MACROS } from '@tracker/core/diary/nutrition';
import type { Nutrition } from '@tracker/core/records/meals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MACRO_COLORS } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

import { Row } from './layout';
import { Pill } from './pill';

export function MacroPills({ nutrition }: { nutrition: Nutrition }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row $gap={4} $wrap>
      {MACROS.map((macro) => (
        <Pill
          key={macro}
          text={`${t(`common.nutrient.${macro}`)} ${format.grams(nutrition[macro])}`}
          surface={MACRO_COLORS[macro].wash}
          ink={MACRO_COLORS[macro].ink}
        />
      ))}
    </Row>
  );
}
