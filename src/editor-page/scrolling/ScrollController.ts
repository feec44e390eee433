import { EditorSelection } from '@codemirror/state';
import type { EditorView, PluginValue, ViewUpdate } from '@codemirror/view';
import { getConfiguration, getLineHeightPx } from '../configuration';
import { isFollowingCaret, setFollowingCaret } from './followingState';
import { chooseCaretTopPx, getTextTopPx, type ScrollReason } from './geometry';
import {
  centerTextOffset,
  findFirstVisibleOffset,
  getCaret,
  getGeometry,
  jumpToLinePosition,
  type LinePosition,
  measureLineTopPx,
  scrollByPx,
} from './linePosition';
import { isNearCollapsedText } from './longLines';
import { ScrollAnimation } from './ScrollAnimation';

/** The line that keeps its position when the layout changes: the caret's, or else the first visible one. */
interface Anchor extends LinePosition {
  isCaret: boolean;
}

const DOUBLE_TAP_INTERVAL_MS = 350;

const REASON_PRIORITIES: Record<ScrollReason, number> = { follow: 0, realign: 1, jump: 2 };

/**
 * Owns the scroll offset. Events only record requests; runFrame serves them once per frame, after
 * CodeMirror's own layout and scrolling.
 */
export class ScrollController implements PluginValue {
  private anchor: Anchor;
  private pendingLayout: 'open' | 'change' | null = 'open';
  private pendingReason: ScrollReason | null = null;
  private animation: ScrollAnimation | null = null;
  /** The scroll offset at the end of the last frame. A scroll event with another offset is the user's. */
  private expectedScrollTop = 0;
  private pageHeightPx = window.innerHeight;
  private frameId: number | null = null;
  private tapTimerId: number | null = null;

  constructor(
    private readonly view: EditorView,
    scrollOffset: number,
  ) {
    const topPx = getTextTopPx(getGeometry(view));
    this.anchor = { cursor: EditorSelection.cursor(scrollOffset), topPx, isCaret: false };
    this.scheduleFrame();
  }

  update({ transactions, changes, docChanged, selectionSet }: ViewUpdate): void {
    if (docChanged) this.anchor = { ...this.anchor, cursor: this.anchor.cursor.map(changes) };
    if (transactions.some((transaction) => transaction.isUserEvent('select.jump'))) {
      this.cancelTapTimer();
      this.requestScroll('jump');
    } else if (docChanged || transactions.some((transaction) => transaction.scrollIntoView)) {
      this.cancelTapTimer();
      this.requestScroll('follow');
    } else if (selectionSet) {
      // A pointer or a selection handle moved the caret. The frame only measures the new anchor.
      this.stopAnimation();
      this.scheduleFrame();
    }
  }

  destroy(): void {
    if (this.frameId !== null) cancelAnimationFrame(this.frameId);
    this.cancelTapTimer();
  }

  handleLayoutChange(): void {
    const { view } = this;
    // A new line height moves distant text to the scroll offset. Left alone, CodeMirror renders that
    // text, and can reach its limit of layout passes before it returns to the anchor.
    const hasNewLineHeight = view.defaultLineHeight !== getLineHeightPx(getConfiguration(view.state));
    if (hasNewLineHeight && this.expectedScrollTop !== 0) centerTextOffset(view, this.anchor.cursor.head);
    this.pendingLayout ??= 'change';
    this.scheduleFrame();
  }

  /** A finger, a mouse button or a wheel takes over from any automatic scrolling. */
  handleUserInput(): void {
    this.pendingReason = null;
    this.cancelTapTimer();
    this.stopAnimation();
  }

  /** Holds the text still until a second tap can no longer select a word. */
  handleTap(): void {
    this.cancelTapTimer();
    this.tapTimerId = window.setTimeout(() => {
      this.tapTimerId = null;
      const { selection, readOnly } = this.view.state;
      // A tap that only stops a fling leaves the caret off the screen.
      if (selection.main.empty && !readOnly && this.anchor.isCaret) this.requestScroll('follow');
      else this.scheduleFrame();
    }, DOUBLE_TAP_INTERVAL_MS);
  }

  handleScroll(): void {
    const isAutomatic = this.pendingLayout || this.pendingReason || this.animation;
    if (!isAutomatic && this.view.scrollDOM.scrollTop !== this.expectedScrollTop) this.scheduleFrame();
  }

  private requestScroll(reason: ScrollReason): void {
    if (!this.pendingReason || REASON_PRIORITIES[reason] > REASON_PRIORITIES[this.pendingReason]) {
      this.pendingReason = reason;
    }
    this.scheduleFrame();
  }

  private stopAnimation(): void {
    // No scroll offset equals NaN, so the next frame treats the unfinished movement as a manual scroll.
    if (this.animation) this.expectedScrollTop = NaN;
    this.animation = null;
  }

  private cancelTapTimer(): void {
    if (this.tapTimerId !== null) clearTimeout(this.tapTimerId);
    this.tapTimerId = null;
  }

  private scheduleFrame(): void {
    this.frameId ??= requestAnimationFrame((timeMs) => {
      this.frameId = null;
      this.runFrame(timeMs);
    });
  }

  private runFrame(timeMs: number): void {
    // The page can already have its new height in the frame before the resize event.
    if (window.innerHeight !== this.pageHeightPx) this.pendingLayout ??= 'change';
    this.pageHeightPx = window.innerHeight;

    const { view, pendingLayout, pendingReason } = this;
    if (pendingLayout) {
      this.pendingLayout = null;
      this.restoreAnchor(pendingLayout);
    } else if (!pendingReason && !this.animation && view.scrollDOM.scrollTop !== this.expectedScrollTop) {
      setFollowingCaret(view, false);
    }
    if (this.pendingReason && this.tapTimerId === null) {
      this.startScroll(this.pendingReason, timeMs, pendingLayout === 'open');
      this.pendingReason = null;
    }
    if (this.animation) this.advanceAnimation(this.animation, timeMs);
    // Measuring a first visible line again after each reflow would let the reading position drift.
    if (!pendingLayout || pendingReason || this.anchor.isCaret) this.anchor = this.measureAnchor();
    // Expanding collapsed text moves the lines, so the anchor is restored in the same step.
    if (isNearCollapsedText(view.state, this.anchor.cursor.head)) jumpToLinePosition(view, this.anchor);
    this.expectedScrollTop = view.scrollDOM.scrollTop;
  }

  private restoreAnchor(layoutEvent: 'open' | 'change'): void {
    const { view } = this;
    // Without a guide, a page at its start stays there, so that a banner pushes the first line down.
    const staysAtStart = layoutEvent === 'change' && !getGeometry(view).guide && this.expectedScrollTop === 0;
    if (!staysAtStart) jumpToLinePosition(view, this.anchor);
    if (layoutEvent === 'open') this.anchor = this.measureAnchor();
    if (this.anchor.isCaret) this.requestScroll('realign');
    else setFollowingCaret(view, false);
  }

  private startScroll(reason: ScrollReason, timeMs: number, isImmediate: boolean): void {
    const { view } = this;
    const cursor = getCaret(view);
    const topPx = measureLineTopPx(view, cursor) ?? Infinity;
    const isAtRest = isFollowingCaret(view.state) && !this.animation;
    const effectiveReason = reason === 'follow' && !isAtRest ? 'realign' : reason;
    const endTopPx = chooseCaretTopPx(topPx, getGeometry(view), effectiveReason);
    const distancePx = Math.abs(endTopPx - topPx);

    this.animation = null;
    if (distancePx < 1) {
      setFollowingCaret(view, true);
    } else if (
      isImmediate ||
      distancePx > window.innerHeight ||
      getConfiguration(view.state).isMotionReduced
    ) {
      jumpToLinePosition(view, { cursor, topPx: endTopPx });
      setFollowingCaret(view, true);
    } else {
      this.animation = new ScrollAnimation(topPx, endTopPx, timeMs);
    }
  }

  private advanceAnimation(animation: ScrollAnimation, timeMs: number): void {
    const { view } = this;
    // The caret is measured in every frame, because rendering the lines above it changes their heights.
    const topPx = measureLineTopPx(view, getCaret(view)) ?? animation.endTopPx;
    scrollByPx(view, topPx - animation.getTopPx(timeMs));
    if (animation.isFinished(timeMs)) {
      this.animation = null;
      setFollowingCaret(view, true);
    } else {
      this.scheduleFrame();
    }
  }

  private measureAnchor(): Anchor {
    const { view } = this;
    const geometry = getGeometry(view);
    const caret = getCaret(view);
    const caretTopPx = measureLineTopPx(view, caret);
    if (caretTopPx !== null) {
      const isOnPage = caretTopPx > -geometry.lineHeightPx && caretTopPx < window.innerHeight;
      // While the keyboard slides in, the caret can be off the page on its way back to the guide.
      if (isOnPage || this.animation || this.pendingReason) {
        return { cursor: caret, topPx: caretTopPx, isCaret: true };
      }
    }
    const cursor = EditorSelection.cursor(findFirstVisibleOffset(view), 1);
    return { cursor, topPx: measureLineTopPx(view, cursor) ?? getTextTopPx(geometry), isCaret: false };
  }
}
