import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Fade } from '../../ui/Fade';
import { Separator } from '../../ui/Separator';
import { useEnvironment, useSettings } from '../shared/environment';

/** How far the marker extends beyond each side of the text. */
const OVERHANG_PX = 24;

export function GuideMarker({ textWidthPx }: { textWidthPx: number }): ReactNode {
  const marker = useStore(useEnvironment().editorBridge.store, (state) => state.marker);
  const { showGuideLine } = useSettings();

  return (
    <Fade
      isVisible={showGuideLine && marker.isVisible}
      style={{ position: 'absolute', top: marker.offsetPx, left: 0, right: 0, pointerEvents: 'none' }}
    >
      <Separator
        testID="guide-marker"
        height={1}
        width={textWidthPx + 2 * OVERHANG_PX}
        maxWidth="100%"
        alignSelf="center"
        backgroundColor="guideLine"
      />
    </Fade>
  );
}
