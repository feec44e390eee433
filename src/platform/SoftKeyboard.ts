export interface SoftKeyboard {
  /**
   * Reports how far the on-screen keyboard covers the window from its bottom edge: 0 for a floating or
   * hardware keyboard. Returns the unsubscriber.
   */
  subscribe(listener: (overlapPx: number) => void): () => void;
  /** Shows the keyboard for the focused view. Android does not do so when a WebView is focused by code. */
  show(): void;
}
