import type { EditorState, Extension } from '@codemirror/state';
import { type EditorView, type PluginValue, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { sumBy } from 'es-toolkit';
import type { Statistics } from '../../editor-protocol/events';
import { runInSlices } from '../../text/runInSlices';
import { createStatePoster } from '../events/createStatePoster';
import {
  addChanges,
  type Chunk,
  countWordsInRange,
  NOTHING_CHANGED,
  recountChunks,
  type UnchangedEnds,
} from './chunkCounts';

const THROTTLE_INTERVAL_MS = 300;

/** A keystroke only records what changed. Counting happens later, in slices, on an immutable state. */
class StatisticsReporter implements PluginValue {
  private chunks: Chunk[] = [];
  /** Relative to the document of the count that started last. */
  private unchangedEnds = NOTHING_CHANGED;
  private initialWordCount: number | null = null;
  private readonly postState = createStatePoster();
  /** Cancels the count that is scheduled or running. null if there is none. */
  private cancelCount: (() => void) | null;

  constructor(private readonly view: EditorView) {
    // addedWordCount is relative to the loaded text, even if the user types before the first count starts.
    const loadedState = view.state;
    // runInSlices starts from a timer, which fires after the frame is painted.
    const frameId = requestAnimationFrame(() => this.startCount(loadedState, NOTHING_CHANGED));
    this.cancelCount = () => cancelAnimationFrame(frameId);
  }

  update(update: ViewUpdate): void {
    if (update.docChanged) this.unchangedEnds = addChanges(this.unchangedEnds, update.changes);
    if (update.docChanged || update.selectionSet) this.scheduleCount();
  }

  destroy(): void {
    this.cancelCount?.();
  }

  private scheduleCount(): void {
    if (this.cancelCount) return;
    const timer = setTimeout(() => {
      this.startCount(this.view.state, this.unchangedEnds);
      this.unchangedEnds = NOTHING_CHANGED;
    }, THROTTLE_INTERVAL_MS);
    this.cancelCount = () => clearTimeout(timer);
  }

  private startCount(state: EditorState, unchangedEnds: UnchangedEnds): void {
    this.cancelCount = runInSlices(recountChunks(state.doc, this.chunks, unchangedEnds), 0, (chunks) => {
      this.chunks = chunks;
      this.cancelCount = null;
      this.postStatistics(state);
      if (state !== this.view.state) this.scheduleCount();
    });
  }

  private postStatistics({ doc, selection }: EditorState): void {
    const { from, to, empty } = selection.main;
    const wordCount = sumBy(this.chunks, (chunk) => chunk.wordCount);
    this.initialWordCount ??= wordCount;
    const statistics: Statistics = {
      wordCount,
      characterCount: sumBy(this.chunks, (chunk) => chunk.characterCount),
      addedWordCount: wordCount - this.initialWordCount,
      selectionWordCount: empty ? null : countWordsInRange(doc, this.chunks, from, to),
    };
    this.postState({ type: 'statistics', statistics });
  }
}

export const statisticsExtension: Extension = ViewPlugin.fromClass(StatisticsReporter);
