import type { Candidate } from '@tracker/core/calendar/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Cell, Row, Wash } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { PermissionNotice } from '@/components/permission-notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { useFormat } from '@/hooks/use-format';
import { deviceCalendar } from '@/services/calendar';

import { useCalendarScreen } from './use-calendar-screen';

interface CandidateProps {
  candidate: Candidate;
  onConfirm: () => void;
  onIgnore: () => void;
}

function CandidateCard({
  candidate: { title, day, commitment },
  onConfirm,
  onIgnore,
}: CandidateProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const when = commitment.date
    ? [format.date(day, 'medium')]
    : [t('plan.weekly'), format.date(day, 'weekday')];
  return (
    <Wash>
      <Copy kind="strong">{title}</Copy>
      <Copy kind="note" ink="copyQuiet">
        {[...when, commitment.startTime && format.clock(commitment.startTime)].join(' · ')}
      </Copy>
      <Row $gap={8} $wrap>
        <Cell $basis={100}>
          <Button
            small
            look="quiet"
            title={t('calendar.ignore')}
            label={`${t('calendar.ignore')}: ${title}`}
            onPress={onIgnore}
          />
        </Cell>
        <Cell $basis={100}>
          <Button
            small
            title={t('calendar.confirm')}
            label={`${t('calendar.confirm')}: ${title}`}
            onPress={onConfirm}
          />
        </Cell>
      </Row>
    </Wash>
  );
}

function CalendarSetup(): ReactNode {
  const { t } = useTranslation();
  const screen = useCalendarScreen();
  const { isOn, calendars, calendarIds, candidates } = screen;
  if (screen.isDenied) return <PermissionNotice text={t('calendar.denied')} />;
  return (
    <>
      <Section>
        <SwitchRow icon="calendar-outline" title={t('calendar.use')} isOn={isOn} onChange={screen.turn} />
      </Section>
      {screen.hasFailed && (
        <Notice
          mood="alert"
          text={t('calendar.failed')}
          action={{ label: t('common.retry'), onPress: screen.refresh }}
        />
      )}
      {isOn && calendars && (
        <Section title={t('calendar.calendars')}>
          {calendars.length === 0 && <ListRow title={t('calendar.noCalendars')} />}
          {calendars.map(({ id, title }) => (
            <SwitchRow
              key={id}
              title={title}
              isOn={calendarIds.includes(id)}
              onChange={(isChosen) => screen.choose(id, isChosen)}
            />
          ))}
        </Section>
      )}
      {isOn && calendars && calendarIds.length > 0 && (
        <Section title={t('calendar.candidates')} padded>
          {candidates.map((candidate) => (
            <CandidateCard
              key={candidate.commitment.id}
              candidate={candidate}
              onConfirm={() => screen.confirm(candidate)}
              onIgnore={() => screen.ignore(candidate)}
            />
          ))}
          <Copy kind="note" ink="copyQuiet">
            {t(candidates.length > 0 ? 'calendar.renameHint' : 'calendar.noCandidates')}
          </Copy>
        </Section>
      )}
    </>
  );
}

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('calendar.title')}>
      {deviceCalendar ? (
        <CalendarSetup />
      ) : (
        <Notice icon="phone-portrait-outline" text={t('calendar.unavailable')} />
      )}
      <Notice icon="shield-checkmark-outline" text={t('calendar.privacy')} />
    </Screen>
  );
}
