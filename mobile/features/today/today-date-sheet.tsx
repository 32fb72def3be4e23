import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Cell, Row } from '@/components/layout';
import { MomentField } from '@/components/moment-field';
import { Sheet } from '@/components/sheet';

import { showDay } from './use-today-screen';

export function TodayDateSheet({ day, onClose }: { day: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(day);
  const go = (to: string | null): void => {
    showDay(to);
    onClose();
  };
  return (
    <Sheet title={t('today.chooseDay')} onClose={onClose}>
      <MomentField mode="date" label={t('entry.day')} value={picked} onChange={setPicked} />
      <Row $wrap>
        <Cell>
          <Button look="tinted" label={t('common.today')} onPress={() => go(null)} />
        </Cell>
        <Cell>
          <Button label={t('today.showDay')} onPress={() => go(picked)} />
        </Cell>
      </Row>
    </Sheet>
  );
}
