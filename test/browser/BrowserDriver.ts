export type EngineName = 'chromium' | 'webkit';

/** CSS pixels from the top left corner of the window's content. */
export interface Point {
  x: number;
  y: number;
}

/** The content area of either engine's window is at least this large. */
export const WINDOW_SIZE = { width: 1400, height: 900 };

/** One browser window. All input is trusted input, sent through the engine's automation protocol. */
export interface BrowserDriver {
  /** Serves html on the loopback interface and resolves after its load event. */
  openHtml(html: string): Promise<void>;
  /** Runs pageFunction in the top frame. It cannot use outer variables; argument and result must be JSON. */
  evaluate<Result, Argument = undefined>(
    pageFunction: (argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result>;
  typeText(text: string): Promise<void>;
  /** chord is KeyboardEvent.key values joined by "+", such as "Enter" or "Control+Shift+End". */
  pressKey(chord: string): Promise<void>;
  click(point: Point): Promise<void>;
  doubleClick(point: Point): Promise<void>;
  moveMouse(point: Point): Promise<void>;
  pressMouseButton(): Promise<void>;
  releaseMouseButton(): Promise<void>;
  scrollWheel(point: Point, deltaYPx: number): Promise<void>;
  close(): Promise<void>;
}
