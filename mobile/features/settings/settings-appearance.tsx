import { THEME_CHOICES, type ThemeChoice } from '@tracker/core/records/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'styled-components/native';

import { Copy } from '@/components/copy';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Section } from '@/components/section';
import { themeFor, type Scheme } from '@/constants/theme';

import {
  Choice,
  PreviewButton,
  PreviewCard,
  PreviewFrame,
  PreviewPage,
  PreviewRing,
} from './settings-appearance.styles';

const PREVIEWED: Record<ThemeChoice, Scheme[]> = {
  system: ['light', 'dark'],
  light: ['light'],
  dark: ['dark'],
};

function Preview({ scheme }: { scheme: Scheme }): ReactNode {
  return (
    <ThemeProvider theme={themeFor(scheme, 'en')}>
      <PreviewPage>
        <PreviewCard>
          <PreviewRing />
        </PreviewCard>
        <PreviewButton />
      </PreviewPage>
    </ThemeProvider>
  );
}

export function SettingsAppearance({
  choice,
  onChange,
}: {
  choice: ThemeChoice;
  onChange: (choice: ThemeChoice) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.appearance')}>
      <Row $gap={4} $top role="radiogroup" aria-label={t('settings.appearance')} style={{ padding: 4 }}>
        {THEME_CHOICES.map((value) => {
          const isOn = value === choice;
          const label = t(`settings.themeName.${value}`);
          return (
            <Choice key={value} role="radio" label={label} isOn={isOn} onPress={() => onChange(value)}>
              <PreviewFrame $isOn={isOn} testID="theme-preview">
                {PREVIEWED[value].map((scheme) => (
                  <Preview key={scheme} scheme={scheme} />
                ))}
              </PreviewFrame>
              <Copy kind="label" ink={isOn ? 'action' : 'copyQuiet'} align="center">
                {label}
              </Copy>
              <Icon
                name={isOn ? 'checkmark-circle' : 'ellipse-outline'}
                ink={isOn ? 'action' : 'copyQuiet'}
              />
            </Choice>
          );
        })}
      </Row>
    </Section>
  );
}
