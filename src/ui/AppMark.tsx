import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

interface AppMarkProps {
  size: number;
  textColor: string;
  caretColor: string;
}

/** Three lines of text, the caret and the guide line. */
export function AppMark({ size, textColor, caretColor }: AppMarkProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size * 0.7} viewBox="0 0 100 70">
      <Rect x={12} y={5} width={76} height={5} rx={2.5} fill={textColor} opacity={0.2} />
      <Rect x={12} y={22} width={76} height={5} rx={2.5} fill={textColor} opacity={0.45} />
      <Rect x={12} y={41} width={45} height={5} rx={2.5} fill={textColor} />
      <Rect x={63} y={32.5} width={4.5} height={22} rx={2.25} fill={caretColor} />
      <Rect x={0} y={62} width={100} height={1.5} fill={caretColor} opacity={0.5} />
    </Svg>
  );
}
