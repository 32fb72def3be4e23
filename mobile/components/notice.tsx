import type { ReactNode } from 'react';

import { Button } from './button';
import { Copy } from './copy';
import { Icon, type IconName } from './icon';
import { Cell, Row, Wash } from './layout';

const MOODS = {
  info: { surface: 'well', ink: 'copyQuiet', icon: 'information-circle-outline' },
  caution: { surface: 'cautionWash', ink: 'cautionCopy', icon: 'warning-outline' },
  alert: { surface: 'alertWash', ink: 'alertCopy', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  text: string;
  mood?: keyof typeof MOODS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted line that says what is wrong or worth knowing, and what to do next. */
export function Notice({ text, mood = 'info', icon, action }: NoticeProps): ReactNode {
  const { surface, ink, icon: moodIcon } = MOODS[mood];
  return (
    <Wash
      $surface={surface}
      role={mood === 'alert' ? 'alert' : undefined}
      style={action && { paddingVertical: 6, paddingRight: 4 }}
    >
      <Row $gap={0} $wrap style={{ justifyContent: 'flex-end' }}>
        <Cell $basis={170}>
          <Row $gap={8}>
            <Icon name={icon ?? moodIcon} ink={ink} size={20} />
            <Copy kind="note" ink={ink} grow>
              {text}
            </Copy>
          </Row>
        </Cell>
        {action && <Button small look="plain" {...action} />}
      </Row>
    </Wash>
  );
}
