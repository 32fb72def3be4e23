import { TONES, type Tone } from '@tracker/core/records/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';

export function SettingsTone({ tone, onChange }: { tone: Tone; onChange: (tone: Tone) => void }): ReactNode {
  const { t } = useTranslation();
  const options = TONES.map((value) => ({ value, title: t(`settings.toneName.${value}`) }));
  return (
    <Section title={t('settings.tone')} padded>
      <Segmented label={t('settings.tone')} options={options} value={tone} onChange={onChange} />
      <Copy kind="note" ink="copyQuiet" align="center">
        {t(`settings.toneSample.${tone}`)}
      </Copy>
    </Section>
  );
}
