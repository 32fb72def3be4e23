import type { UsualMeal } from '@tracker/core/records/rows';
import type { UsualUse } from '@tracker/core/usuals/use-count';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Row, Wash } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { NutritionSummary } from '@/components/nutrition-summary';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { useFormat } from '@/hooks/use-format';
import { logUsual } from '@/stores/logging';
import { removeWithUndo } from '@/stores/records';

import { useUsualNote } from './use-usual-note';
import { UsualsNamesSheet } from './usuals-names-sheet';
import { UsualsNumbersSheet } from './usuals-numbers-sheet';

interface UsualsActionSheetProps {
  usual: UsualMeal;
  use: UsualUse;
  onClose: () => void;
}

export function UsualsActionSheet({ usual, use, onClose }: UsualsActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const note = useUsualNote(use);
  const [step, setStep] = useState<'names' | 'numbers' | null>(null);

  function log(): void {
    onClose();
    logUsual(usual);
  }

  function remove(): void {
    onClose();
    removeWithUndo(usual, t('entry.deleted', { name: usual.name }));
  }

  if (step === 'names') return <UsualsNamesSheet usual={usual} onClose={onClose} />;
  if (step === 'numbers') return <UsualsNumbersSheet usual={usual} onClose={onClose} />;
  return (
    <Sheet title={usual.name} onClose={onClose}>
      <NutritionSummary nutrition={usual} note={note} otherNames={usual.aliases} />
      {usual.items.length > 1 && (
        <Wash>
          {usual.items.map((item, position) => (
            <Row key={position}>
              <Copy kind="note" grow>
                {item.name}
              </Copy>
              <Copy kind="label">{format.kcal(item.kcal)}</Copy>
            </Row>
          ))}
        </Wash>
      )}
      <Button icon="add-circle-outline" label={t('usuals.log')} onPress={log} />
      <Section>
        <ListRow
          icon="text-outline"
          title={t('foods.rename')}
          detail={t('usuals.renameDetail')}
          onPress={() => setStep('names')}
        />
        <ListRow icon="create-outline" title={t('usuals.edit')} onPress={() => setStep('numbers')} />
        <ListRow isDestructive icon="trash-outline" title={t('common.delete')} end={null} onPress={remove} />
      </Section>
    </Sheet>
  );
}
