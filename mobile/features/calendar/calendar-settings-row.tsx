import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';

import { useCalendarChoices } from './calendar-store';

export function CalendarSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOn = useCalendarChoices((choices) => choices.isOn);
  return (
    <ListRow
      icon="calendar-outline"
      title={t('calendar.title')}
      detail={t(isOn ? 'calendar.on' : 'calendar.off')}
      onPress={() => navigation.navigate('Calendar')}
    />
  );
}
