import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { SheetFrameProps, SheetPresentation } from '../../src/platform/Services';
import { COLUMN_WIDTH_PX, useColors } from '../../src/ui/theme';
import { keyboardStore } from './softKeyboard';

/** A bottom sheet. A click on its grabber switches between the two detents, and the keyboard expands it. */
function SheetFrame({ detents, children }: SheetFrameProps): ReactNode {
  const colors = useColors();
  const keyboardOverlapPx = useStore(keyboardStore, (state) => state.overlapPx);
  const availableHeightPx = useWindowDimensions().height - useSafeAreaInsets().top;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <div
      className="sheet"
      style={{
        height: detents[isExpanded || keyboardOverlapPx > 0 ? 1 : 0] * availableHeightPx,
        maxWidth: COLUMN_WIDTH_PX,
        paddingBottom: keyboardOverlapPx,
        background: colors.surface,
        outlineColor: colors.separator,
      }}
    >
      {children}
      <button className="grabber" aria-label="Resize sheet" onClick={() => setIsExpanded(!isExpanded)} />
    </div>
  );
}

/** formSheet is a full page on the web, so the preview draws a frame in a transparent modal. */
export const sheetPresentation: SheetPresentation = {
  getScreenOptions: () => ({ presentation: 'transparentModal' }),
  Frame: SheetFrame,
};
