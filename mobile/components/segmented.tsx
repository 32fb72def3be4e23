import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { RADIUS } from '@/constants/theme';
import { useWindowSize } from '@/hooks/use-window-size';
import { feelTick } from '@/services/haptics';

import { Copy } from './copy';
import { Tap } from './tap';

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: ${RADIUS.bubble}px;
  background-color: ${({ theme }) => theme.colors.well};
`;

const Segment = styled(Tap)<{ $inTwoRows: boolean }>`
  flex-grow: 1;
  ${({ $inTwoRows }) => $inTwoRows && 'min-width: 25%;'}
  padding: 4px 8px;
`;

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  // Two even rows, rather than one option left alone on a second.
  const inTwoRows = useWindowSize().isTight && options.length > 4;
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isOn = option.value === value;
        const choose = (): void => {
          feelTick();
          onChange(option.value);
        };
        return (
          <Segment
            key={option.value}
            $inTwoRows={inTwoRows}
            role="radio"
            label={option.title}
            isOn={isOn}
            onPress={choose}
            {...(isOn && { surface: 'action', heldSurface: 'actionHeld' })}
          >
            <Copy kind="label" align="center" ink={isOn ? 'onAction' : 'copyQuiet'}>
              {option.title}
            </Copy>
          </Segment>
        );
      })}
    </Track>
  );
}
