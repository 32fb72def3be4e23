import type { ReactNode } from 'react';

import { FILL_MS } from '@/constants/theme';

import type { ArcFillProps, BarFillProps } from './gauge-fill';

// CSS transitions keep Reanimated out of the opening bundle. index.html drops them for reduced motion.
const EASING = `${FILL_MS}ms ease-out`;

export function ArcFill({ share, cx, cy, r, stroke, strokeWidth }: ArcFillProps): ReactNode {
  const length = 2 * Math.PI * r;
  return (
    <circle
      {...{ cx, cy, r, strokeWidth }}
      stroke={String(stroke)}
      fill="none"
      strokeLinecap="round"
      strokeDasharray={length}
      style={{ strokeDashoffset: length * (1 - share), transition: `stroke-dashoffset ${EASING}` }}
    />
  );
}

export function BarFill({ share, color }: BarFillProps): ReactNode {
  return (
    <div
      style={{
        flex: 1,
        borderRadius: 4,
        background: color,
        width: `${share * 100}%`,
        transition: `width ${EASING}`,
      }}
    />
  );
}
