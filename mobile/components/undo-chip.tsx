import type { RowRef } from '@tracker/core/records/rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { RADIUS, SIZE } from '@/constants/theme';
import { save, useRow } from '@/stores/records';

import { Button } from './button';
import { Copy } from './copy';
import { Icon, type IconName } from './icon';

const Chip = styled.View`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  gap: 8px;
  max-width: 100%;
  min-height: ${SIZE.touch}px;
  padding-left: 14px;
  border-radius: ${RADIUS.bubble}px;
  background-color: ${({ theme }) => theme.colors.well};
`;

/** Says that a row was saved for the user, and removes it on Undo. */
export function UndoChip({ row, text, icon }: { row: RowRef; text: string; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  const isKept = useRow(row.table, row.id) !== undefined;
  return (
    <Chip>
      <Icon name={icon} size={16} ink={isKept ? 'action' : 'copyQuiet'} />
      <Copy
        kind="label"
        ink={isKept ? 'copyStrong' : 'copyQuiet'}
        style={{ paddingVertical: 8, paddingRight: isKept ? 0 : 14 }}
      >
        {isKept ? text : t('chat.removed')}
      </Copy>
      {isKept && (
        <Button
          small
          look="plain"
          title={t('common.undo')}
          label={`${t('common.undo')}: ${text}`}
          onPress={() => save({ remove: [row] })}
        />
      )}
    </Chip>
  );
}
