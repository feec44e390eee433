import type { Extension } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';

const automaticDirection = Decoration.line({ attributes: { dir: 'auto' } });

function decorateLines(view: EditorView): DecorationSet {
  return Decoration.set(view.viewportLineBlocks.map(({ from }) => automaticDirection.range(from)));
}

const directionPlugin = ViewPlugin.define(
  (view) => ({
    decorations: decorateLines(view),
    update(update: ViewUpdate) {
      if (update.docChanged || update.viewportChanged) this.decorations = decorateLines(view);
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);

/** Gives each paragraph the direction of its first letter, for alignment and for the arrow keys. */
export const paragraphDirection: Extension = [directionPlugin, EditorView.perLineTextDirection.of(true)];
