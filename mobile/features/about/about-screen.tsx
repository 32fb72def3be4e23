import { FOOD_DATA_CREDITS } from '@tracker/core/foods/credits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';

const PROMISES = ['diary', 'model', 'device', 'control'] as const;

const TYPE_CREDITS = [
  'Nunito Sans. Copyright 2016 The Nunito Sans Project Authors. SIL Open Font License 1.1.',
  'Ionicons. Copyright Ionic. MIT License.',
];

function Credits({ lines }: { lines: readonly string[] }): ReactNode {
  return lines.map((line) => (
    <Copy key={line} kind="note" ink="copyQuiet" selectable>
      {line}
    </Copy>
  ));
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <Section title={t('about.privacy')} padded>
        {PROMISES.map((promise) => (
          <Copy key={promise} kind="note">
            {t(`about.promise.${promise}`)}
          </Copy>
        ))}
      </Section>
      <Section title={t('about.foodData')} padded>
        <Copy kind="note">{t('about.foodDataNote')}</Copy>
        <Credits lines={FOOD_DATA_CREDITS} />
      </Section>
      <Section title={t('about.type')} padded>
        <Credits lines={TYPE_CREDITS} />
      </Section>
      <Notice text={t('settings.notMedical')} />
    </Screen>
  );
}
