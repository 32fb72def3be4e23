import type { ReactNode } from 'react';

import { Heading } from './copy';
import { Panel, Stack } from './layout';

interface SectionProps {
  title?: string;
  /** For content other than rows, which bring their own padding. */
  padded?: boolean;
  children: ReactNode;
}

/** A card under a small caption. */
export function Section({ title, padded, children }: SectionProps): ReactNode {
  return (
    <Stack $gap={8}>
      {title && (
        <Heading kind="eyebrow" ink="copyQuiet" style={{ paddingHorizontal: 4 }}>
          {title}
        </Heading>
      )}
      <Panel $pad={padded ? 16 : 4} $gap={padded ? 12 : 0}>
        {children}
      </Panel>
    </Stack>
  );
}
