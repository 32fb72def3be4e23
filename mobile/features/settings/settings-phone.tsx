import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { PermissionNotice } from '@/components/permission-notice';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { useFormat } from '@/hooks/use-format';
import { openHealthSettings } from '@/services/health';
import { useToday } from '@/stores/clock';
import { usePhoneFeatures } from '@/stores/phone-features';
import { useRow } from '@/stores/records';

import { usePhoneSettings } from './use-phone-settings';

const ICONS = { write: 'heart-outline', read: 'walk-outline', remind: 'notifications-outline' } as const;

/** Health and reminders. A switch whose permission was refused gives way to a link to the system's settings. */
export function SettingsPhone(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOn, writesElsewhere, refusals, change } = usePhoneSettings();
  const hasHealthFailed = usePhoneFeatures((features) => features.hasHealthFailed);
  const activity = useRow('healthDaily', useToday());
  const activityText = activity
    ? t('phone.activityToday', {
        steps: format.number(activity.steps),
        kcal: format.number(activity.activeKcal),
      })
    : t('phone.noData');
  const details = {
    write: t(writesElsewhere ? 'phone.writesElsewhere' : 'phone.writeDetail'),
    read: isOn.read ? activityText : t('phone.readDetail'),
    remind: t('phone.remindDetail'),
  };
  const healthRefusal = refusals.write ?? refusals.read;
  return (
    <Section title={t('phone.title')}>
      {(['write', 'read', 'remind'] as const)
        .filter((feature) => !refusals[feature])
        .map((feature) => (
          <SwitchRow
            key={feature}
            icon={ICONS[feature]}
            title={t(`phone.${feature}`)}
            detail={details[feature]}
            isOn={isOn[feature]}
            onChange={(wanted) => void change(feature, wanted)}
          />
        ))}
      {healthRefusal === 'missing' && <Notice text={t('phone.healthMissing')} />}
      {healthRefusal === 'denied' && (
        <Notice
          icon="lock-closed-outline"
          text={t('phone.healthDenied')}
          action={{ label: t('common.openSettings'), onPress: openHealthSettings }}
        />
      )}
      {refusals.remind && <PermissionNotice text={t('phone.remindersDenied')} />}
      {hasHealthFailed && <Notice mood="caution" text={t('phone.healthFailed')} />}
    </Section>
  );
}
