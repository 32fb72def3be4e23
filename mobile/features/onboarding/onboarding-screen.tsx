import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark } from '@/components/brand-mark';
import { Button } from '@/components/button';
import { Copy, Heading } from '@/components/copy';
import { NumberField } from '@/components/form-field';
import { Row, Stack } from '@/components/layout';
import { ScrollPage } from '@/components/screen';
import { Section } from '@/components/section';
import { SettingsTargetFields } from '@/features/settings/settings-target-fields';
import { SettingsTone } from '@/features/settings/settings-tone';

import { useOnboardingScreen, WEIGHT_RULE } from './use-onboarding-screen';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useOnboardingScreen();
  return (
    <ScrollPage centred>
      <Row $gap={16}>
        <BrandMark size={56} />
        <Stack $gap={0} $grow>
          <Heading level={1} kind="heading">
            {t('welcome.setUp')}
          </Heading>
          <Copy kind="note" ink="copyQuiet">
            {t('welcome.changeLater')}
          </Copy>
        </Stack>
      </Row>
      <FormikProvider value={form}>
        <Section title={t('settings.targets')} padded>
          <SettingsTargetFields />
          <NumberField name="weight" label={t('welcome.weight')} rule={WEIGHT_RULE} />
        </Section>
      </FormikProvider>
      <SettingsTone tone={form.values.tone} onChange={(tone) => void form.setFieldValue('tone', tone)} />
      <Button label={t('welcome.getStarted')} onPress={() => void form.submitForm()} />
      <Copy kind="caption" ink="copyQuiet" align="center">
        {t('settings.notMedical')}
      </Copy>
    </ScrollPage>
  );
}
