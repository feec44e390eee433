import { Platform } from 'react-native';
import type { SheetPresentation } from '../Services';

export const sheetPresentation: SheetPresentation = {
  getScreenOptions: (detents, backgroundColor) => ({
    presentation: 'formSheet',
    contentStyle: { backgroundColor },
    sheetLargestUndimmedDetentIndex: 'last',
    sheetBackgroundEffect: 'color',
    sheetCornerRadius: 24,
    // Scrolling to a control must not expand the sheet over the text that the control changes. Android
    // ignores this option and scrolls only at the highest detent, so it gets the initial detent alone.
    sheetExpandsWhenScrolledToEdge: false,
    sheetAllowedDetents: Platform.OS === 'android' ? [detents[0]] : detents,
  }),
  // The system draws the frame.
  Frame: ({ children }) => children,
};
