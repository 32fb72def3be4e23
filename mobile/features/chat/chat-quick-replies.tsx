import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { useSendGate } from '@/features/composer/use-send-gate';
import { sendMessage } from '@/stores/outbox';

/** Ready-made messages. Tapping one sends it. */
export function ChatQuickReplies({ texts }: { texts: string[] }): ReactNode {
  const gate = useSendGate('message');
  return (
    <Row $gap={8} $wrap>
      {texts.map((text) => (
        <Button
          key={text}
          small
          look="tinted"
          label={text}
          onPress={() => gate.pass(() => sendMessage({ text }))}
        />
      ))}
      {gate.question}
    </Row>
  );
}
