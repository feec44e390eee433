import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

interface AppMarkProps {
  size: number;
  textColor: string;
  caretColor: string;
}

/** The drawing of assets/icon-mark.svg, in any colors: three lines of text, the caret and the guide line. */
export function AppMark({ size, textColor, caretColor }: AppMarkProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size / 2} viewBox="0 25 100 50" fill="none" strokeLinecap="round">
      <G stroke={textColor} strokeWidth={4.6}>
        <Path d="M24 30h52" opacity={0.28} />
        <Path d="M24 43h52" opacity={0.52} />
        <Path d="M24 57h29" />
      </G>
      <G stroke={caretColor}>
        <Path d="M61.5 51v12" strokeWidth={4} />
        <Path d="M15 71h70" strokeWidth={1.4} opacity={0.8} />
      </G>
    </Svg>
  );
}
