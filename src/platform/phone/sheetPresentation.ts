import type { SheetPresentation } from '../Services';

export const sheetPresentation: SheetPresentation = {
  getScreenOptions: (detents, backgroundColor) => ({
    presentation: 'formSheet',
    contentStyle: { backgroundColor },
    sheetAllowedDetents: detents,
    sheetLargestUndimmedDetentIndex: 'last',
    sheetBackgroundEffect: 'color',
    sheetCornerRadius: 24,
    // Scrolling to a control must not expand the sheet over the text that the control changes.
    sheetExpandsWhenScrolledToEdge: false,
  }),
  // The system draws the frame.
  Frame: ({ children }) => children,
};
