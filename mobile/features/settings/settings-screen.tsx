import { useNavigation } from '@react-navigation/native';
import { targetsOn } from '@tracker/core/diary/budget';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { CalendarSettingsRow } from '@/features/calendar/calendar-settings-row';
import { AccountSection } from '@/features/account/account-section';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/device';
import { savePreferences, usePreferences, useRows } from '@/stores/records';

import { SettingsAppearance } from './settings-appearance';
import { SettingsLanguage } from './settings-language';
import { SettingsPhone } from './settings-phone';
import { SettingsTargetsSheet } from './settings-targets-sheet';
import { SettingsTone } from './settings-tone';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const preferences = usePreferences();
  const hasModel = useDevice((device) => device.server?.hasModel);
  const targets = targetsOn(useToday(), useRows('target'));
  const [isEditingTargets, setEditingTargets] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.diary')}>
        <ListRow
          icon="flag-outline"
          title={t('settings.targets')}
          detail={format.kcal(targets.calorieTarget)}
          onPress={() => setEditingTargets(true)}
        />
        <ListRow
          icon="bookmark-outline"
          title={t('usuals.title')}
          detail={t('usuals.summary')}
          onPress={() => navigation.navigate('Usuals')}
        />
        <ListRow
          icon="bulb-outline"
          title={t('memory.title')}
          detail={t('memory.summary')}
          onPress={() => navigation.navigate('Memory')}
        />
        <SettingsLanguage />
        <CalendarSettingsRow />
        {hasModel && (
          <SwitchRow
            icon="sparkles-outline"
            title={t('settings.useModel')}
            detail={t('settings.useModelDetail')}
            isOn={preferences.modelConsent === 'granted'}
            onChange={(isOn) => savePreferences({ modelConsent: isOn ? 'granted' : 'declined' })}
          />
        )}
      </Section>
      <SettingsAppearance choice={preferences.theme} onChange={(theme) => savePreferences({ theme })} />
      <SettingsTone tone={preferences.tone} onChange={(tone) => savePreferences({ tone })} />
      <SettingsPhone />
      <AccountSection />
      <Notice text={t('settings.notMedical')} />
      {isEditingTargets && (
        <SettingsTargetsSheet targets={targets} onClose={() => setEditingTargets(false)} />
      )}
    </Screen>
  );
}
