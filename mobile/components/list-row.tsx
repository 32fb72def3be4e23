import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { SIZE } from '@/constants/theme';

import { Copy } from './copy';
import { Icon, IconTile, type IconName } from './icon';
import { Stack } from './layout';
import { Tap, type TapProps } from './tap';

const ROW = `
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${SIZE.control}px;
  padding: 8px 12px;
`;
const PressableRow = styled(Tap)`
  ${ROW}
`;
const StillRow = styled.View`
  ${ROW}
`;

export interface ListRowProps extends Partial<
  Pick<TapProps, 'label' | 'onPress' | 'role' | 'isOn' | 'disabled'>
> {
  title: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Replaces the chevron. It may hold a control only when the row has no `onPress`. */
  end?: ReactNode;
}

/** Tinted icon tile, title, explanation, chevron. Rows go in a `Section`. */
export function ListRow({
  title,
  detail,
  icon,
  isDestructive,
  end,
  label,
  onPress,
  ...tap
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile name={icon} {...(isDestructive && { surface: 'alertWash', ink: 'alertCopy' })} />}
      <Stack $gap={0} $grow>
        <Copy kind="strong" ink={isDestructive ? 'alertCopy' : 'copyStrong'}>
          {title}
        </Copy>
        {detail ? (
          <Copy kind="note" ink="copyQuiet">
            {detail}
          </Copy>
        ) : null}
      </Stack>
      {end === undefined && onPress ? <Icon name="chevron-forward" ink="copyQuiet" size={18} /> : end}
    </>
  );
  if (!onPress) return <StillRow>{content}</StillRow>;
  return (
    <PressableRow
      {...tap}
      label={label ?? [title, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      heldSurface="well"
    >
      {content}
    </PressableRow>
  );
}
