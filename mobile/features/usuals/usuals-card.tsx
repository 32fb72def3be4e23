import { MACROS } from '@tracker/core/diary/nutrition';
import type { UsualMeal } from '@tracker/core/records/rows';
import type { UsualUse } from '@tracker/core/usuals/use-count';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Panel, Row, Rule, Stack } from '@/components/layout';
import { MacroPills, useMacroText } from '@/components/macro-pills';
import { Pill } from '@/components/pill';
import { Tap } from '@/components/tap';
import { useFormat } from '@/hooks/use-format';
import { logUsual } from '@/stores/logging';

import { useUsualNote } from './use-usual-note';

interface UsualsCardProps {
  usual: UsualMeal;
  use: UsualUse;
  onOpen: () => void;
}

export function UsualsCard({ usual, use, onOpen }: UsualsCardProps): ReactNode {
  const { t } = useTranslation();
  const kcal = useFormat().kcal(usual.kcal);
  const note = useUsualNote(use);
  const macros = MACROS.map(useMacroText(usual));
  const { name, aliases, items } = usual;
  const lines = [
    items.length > 1 && items.map((item) => item.name).join(', '),
    aliases.length > 0 && t('lists.otherNames', { names: aliases.join(' · ') }),
  ].filter((line) => line !== false);
  return (
    <Panel $pad={4} $gap={0}>
      <Tap
        label={[name, ...lines, kcal, ...macros].join(', ')}
        heldSurface="well"
        style={{ gap: 10, padding: 12 }}
        onPress={onOpen}
      >
        <Row $top>
          <Stack $gap={2} $grow>
            <Copy kind="strong" numberOfLines={2}>
              {name}
            </Copy>
            {lines.map((line) => (
              <Copy key={line} kind="note" ink="copyQuiet" numberOfLines={1}>
                {line}
              </Copy>
            ))}
          </Stack>
          <Pill text={kcal} />
        </Row>
        <MacroPills nutrition={usual} />
      </Tap>
      <Rule style={{ marginHorizontal: 12 }} />
      <Row $gap={4} style={{ paddingLeft: 12, paddingTop: 4 }}>
        <Copy kind="note" ink="copyQuiet" grow>
          {note}
        </Copy>
        <Button
          small
          look="plain"
          icon="add-circle"
          title={t('chat.log')}
          label={t('today.logUsual', { name, kcal })}
          onPress={() => logUsual(usual)}
        />
      </Row>
    </Panel>
  );
}
