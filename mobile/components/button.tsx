import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { RADIUS, SIZE, type Ink } from '@/constants/theme';

import { Copy } from './copy';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';

const LOOKS = {
  filled: { surface: 'action', heldSurface: 'actionHeld', ink: 'onAction' },
  tinted: { surface: 'actionWash', heldSurface: 'well', ink: 'action' },
  raised: { surface: 'panel', heldSurface: 'actionWash', ink: 'action' },
  plain: { surface: undefined, heldSurface: 'actionWash', ink: 'action' },
  quiet: { surface: undefined, heldSurface: 'well', ink: 'copyQuiet' },
  destructive: { surface: 'alertWash', heldSurface: 'fatWash', ink: 'alertCopy' },
} as const satisfies Record<string, Pick<TapProps, 'surface' | 'heldSurface'> & { ink: Ink }>;

interface ButtonProps extends Pick<TapProps, 'label' | 'onPress' | 'disabled' | 'style'> {
  look?: keyof typeof LOOKS;
  icon?: IconName;
}

const Body = styled(Tap)<{ $small: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: ${({ $small }) => ($small ? SIZE.touch : SIZE.control)}px;
  padding: 8px ${({ $small }) => ($small ? 14 : 20)}px;
  border-radius: ${({ $small }) => ($small ? RADIUS.pill : RADIUS.card)}px;
`;

interface TextButtonProps extends ButtonProps {
  small?: boolean;
  isBusy?: boolean;
  /** What is shown, when `label` has to say more, as among several Undo buttons. */
  title?: string;
}

export function Button({
  look = 'filled',
  icon,
  small = false,
  isBusy,
  title,
  disabled,
  ...tap
}: TextButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ink, ...surfaces } = LOOKS[look];
  return (
    <Body {...tap} {...surfaces} disabled={disabled || isBusy} $small={small}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={18} />
      )}
      <Copy kind={small ? 'label' : 'strong'} ink={ink} align="center">
        {title ?? tap.label}
      </Copy>
    </Body>
  );
}

const Round = styled(Tap)`
  align-items: center;
  border-radius: ${RADIUS.pill}px;
`;

export function IconButton({ look = 'plain', icon, ...tap }: ButtonProps & { icon: IconName }): ReactNode {
  const { ink, ...surfaces } = LOOKS[look];
  return (
    <Round {...tap} {...surfaces}>
      <Icon name={icon} ink={ink} />
    </Round>
  );
}
