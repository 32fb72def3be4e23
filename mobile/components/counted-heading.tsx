import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/use-format';

import { Heading } from './copy';
import { Row } from './layout';
import { Pill } from './pill';

export function CountedHeading({ title, count }: { title: string; count: number }): ReactNode {
  const format = useFormat();
  return (
    <Row style={{ paddingHorizontal: 4, paddingTop: 8 }}>
      <Heading grow>{title}</Heading>
      {count > 0 && <Pill text={format.number(count)} />}
    </Row>
  );
}
