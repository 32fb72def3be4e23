import { MACRO_TARGET } from '@tracker/core/diary/budget';
import { MACROS } from '@tracker/core/diary/nutrition';
import type { Adherence } from '@tracker/core/trends/adherence';
import type { Intake } from '@tracker/core/trends/intake';
import type { TopFood } from '@tracker/core/trends/top-foods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { Bar, Ring } from '@/components/gauges';
import { Cell, Row, Stack, Wash } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Section } from '@/components/section';
import { MACRO_COLORS } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

export function TrendsMacros({ whole: { eaten, targets } }: { whole: Intake }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('trends.macros')} padded>
      <Row $gap={8} $wrap style={{ alignItems: 'stretch' }}>
        {MACROS.map((macro) => {
          const { wash, ink } = MACRO_COLORS[macro];
          return (
            <Cell key={macro} $basis={80}>
              <Wash $surface={wash} $gap={2} accessible style={{ flexGrow: 1, paddingHorizontal: 10 }}>
                <Copy kind="caption" ink={ink}>
                  {t(`common.nutrient.${macro}`)}
                </Copy>
                <Copy kind="heading">{format.grams(eaten?.[macro] ?? null)}</Copy>
                <Copy
                  kind="caption"
                  ink="copyQuiet"
                >{`/ ${format.grams(targets[MACRO_TARGET[macro]])}`}</Copy>
              </Wash>
            </Cell>
          );
        })}
      </Row>
    </Section>
  );
}

export function TrendsTopFoods({ foods }: { foods: readonly TopFood[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('trends.topFoods')} padded>
      {foods.map(({ key, name, times, kcal }) => (
        <Stack key={key} $gap={4} accessible testID="top-food">
          <Row $gap={8}>
            <Copy kind="strong" grow numberOfLines={2}>
              {name}
            </Copy>
            <Copy kind="note" ink="copyQuiet">
              {format.kcal(kcal)}
            </Copy>
            <Pill text={t('trends.times', { times: format.number(times) })} />
          </Row>
          <Bar value={times} target={foods[0]!.times} mark="energyMark" />
        </Stack>
      ))}
    </Section>
  );
}

export function TrendsAdherence({ adherence }: { adherence: Adherence }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { done, due, percent, offPlan, commitments } = adherence;
  return (
    <Section title={t('trends.adherence')} padded>
      <Row $gap={16}>
        <Ring value={percent ?? 0} target={100} size={92}>
          <Copy kind="heading" testID="adherence" maxFontSizeMultiplier={1} numberOfLines={1}>
            {percent === null ? format.number(null) : t('trends.percent', { value: percent })}
          </Copy>
        </Ring>
        <Stack $gap={8} $grow>
          <Copy kind="strong">
            {due > 0 ? t('trends.sessionsDone', { done, due }) : t('trends.noSessions')}
          </Copy>
          <Row $gap={4} $wrap>
            <Pill text={t('trends.commitments', { value: commitments })} surface="well" ink="copyQuiet" />
            <Pill text={t('trends.offPlan', { value: offPlan })} surface="well" ink="copyQuiet" />
          </Row>
        </Stack>
      </Row>
    </Section>
  );
}
