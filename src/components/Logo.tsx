import type { ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import logo from '../../assets/logo.json';

/** A roof above an anchor. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-4 -4 32 32">
      <Defs>
        <LinearGradient id="logo" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={logo.gradientStart} />
          <Stop offset="1" stopColor={logo.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect x={-4} y={-4} width={32} height={32} rx={8} fill="url(#logo)" />
      <Path
        d={logo.path}
        fill="none"
        stroke={logo.strokeColor}
        strokeWidth={logo.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
