import type { ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Box } from '../../ui/Box';
import { useColors } from '../../ui/theme';

const HEIGHT_PX = 20;

/** Fades out the text that scrolls under the status bar, which would otherwise be cut through a line. */
export function TopEdgeFade(): ReactNode {
  const { background } = useColors();
  return (
    <Box aria-hidden position="absolute" top={0} left={0} right={0} pointerEvents="none">
      <Svg width="100%" height={HEIGHT_PX}>
        <Defs>
          <LinearGradient id="top-edge-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={1} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT_PX} fill="url(#top-edge-fade)" />
      </Svg>
    </Box>
  );
}
