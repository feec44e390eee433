import type { EditorState, Extension } from '@codemirror/state';
import { type EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { getConfiguration } from '../configuration';

/** Omits the settings that never move text, such as the colors. */
function serializeLayoutSettings(state: EditorState): string {
  const { fontFamily, fontSizePx, lineHeight, textWidthPx, typewriter, insets } = getConfiguration(state);
  return JSON.stringify([fontFamily, fontSizePx, lineHeight, textWidthPx, typewriter, insets]);
}

/** Calls onChange when the page is resized, a layout setting changes or the typeface finishes loading. */
export function observeLayout(onChange: (view: EditorView) => void): Extension {
  return ViewPlugin.define((view) => {
    function handleChange(): void {
      view.requestMeasure(undefined, { measureContent: true });
      onChange(view);
    }

    function observeFontLoad(): void {
      const font = `1em "${getConfiguration(view.state).fontFamily}"`;
      if (!document.fonts.check(font)) void document.fonts.load(font).then(handleChange);
    }

    observeFontLoad();
    window.addEventListener('resize', handleChange);
    return {
      update({ startState, state }: ViewUpdate) {
        if (getConfiguration(startState) === getConfiguration(state)) return;
        if (serializeLayoutSettings(startState) === serializeLayoutSettings(state)) return;
        observeFontLoad();
        // A plugin cannot be looked up while the plugins are being updated.
        queueMicrotask(handleChange);
      },
      destroy: () => window.removeEventListener('resize', handleChange),
    };
  });
}
