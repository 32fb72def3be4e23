import type { ReactNode } from 'react';

import { Copy } from './copy';
import { IconTile, type IconName } from './icon';
import { Panel, Stack } from './layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactNode {
  return (
    <Panel $pad={20}>
      <Stack $gap={8} $centred>
        <IconTile name={icon} />
        <Copy kind="strong" align="center">
          {title}
        </Copy>
        <Copy kind="note" ink="copyQuiet" align="center">
          {text}
        </Copy>
      </Stack>
      {children}
    </Panel>
  );
}
