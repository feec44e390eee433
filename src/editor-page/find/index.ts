import type { Extension } from '@codemirror/state';
import { type EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { memoize } from 'es-toolkit';
import type { FindCommand } from '../../editor-protocol/commands';
import { FindController } from './FindController';
import { findOpenField, matchStateField } from './findState';
import { matchHighlights } from './matchHighlights';

export { isFindOpen } from './findState';
export { describeLineEndings } from './uniformLineEndings';

/** Unlike a view plugin, the controller survives setState, so the query outlives a reload of the document. */
const getController = memoize((view: EditorView) => new FindController(view));

const recountPlugin = ViewPlugin.define((view) => {
  const controller = getController(view);
  controller.handleDocumentChange();
  return {
    update(update: ViewUpdate) {
      if (update.docChanged) controller.handleDocumentChange();
    },
  };
});

export const findExtension: Extension = [findOpenField, matchStateField, matchHighlights, recountPlugin];

export function handleFindCommand(view: EditorView, command: FindCommand): void {
  const controller = getController(view);
  switch (command.type) {
    case 'openFind':
      return controller.openFind();
    case 'setFindQuery':
      return controller.setQuery({ text: command.query, caseSensitive: command.caseSensitive });
    case 'stepMatch':
      return controller.stepMatch(command.direction);
    case 'replaceMatch':
      return controller.replaceCurrentMatch(command.replacement);
    case 'replaceAllMatches':
      return controller.replaceAllMatches(command.replacement);
    case 'closeFind':
      return controller.closeFind();
  }
}
