import type { EditorState, Line, TransactionSpec } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { range } from 'es-toolkit';
import { getConfiguration } from '../configuration';
import { detectIndentUnit } from './detectIndentUnit';

function isCodeMode(state: EditorState): boolean {
  return getConfiguration(state).editingMode === 'code';
}

function getIndentUnit(state: EditorState): string {
  return isCodeMode(state) ? detectIndentUnit(state.doc, state.selection.main.head) : '\t';
}

/** A selection that ends at the start of a line does not include that line. */
function getSelectedLines({ doc, selection }: EditorState): Line[] {
  const { from, to } = selection.main;
  const lastLineNumber = doc.lineAt(Math.max(from, to - 1)).number;
  return range(doc.lineAt(from).number, lastLineNumber + 1).map((lineNumber) => doc.line(lineNumber));
}

/** Returns whether the edit was applied, which is the result of a key binding. */
function dispatchEdit(view: EditorView, edit: TransactionSpec): boolean {
  if (view.state.readOnly) return false;
  view.dispatch(edit, { userEvent: 'input', scrollIntoView: true });
  return true;
}

/** In Code mode, the new line repeats the indentation that precedes the caret. */
export function insertLineBreak(view: EditorView): boolean {
  const { state } = view;
  const { from } = state.selection.main;
  const line = state.doc.lineAt(from);
  const indentationLength = isCodeMode(state) ? Math.min(line.text.search(/[^ \t]|$/), from - line.from) : 0;
  return dispatchEdit(view, state.replaceSelection(`\n${line.text.slice(0, indentationLength)}`));
}

/** Inserts one level of indentation at the caret, or at the start of each selected line. */
export function insertTab(view: EditorView): boolean {
  const { state } = view;
  const indentUnit = getIndentUnit(state);
  if (state.selection.main.empty) return dispatchEdit(view, state.replaceSelection(indentUnit));
  const changes = getSelectedLines(state).map(({ from }) => ({ from, insert: indentUnit }));
  return dispatchEdit(view, { changes });
}

/** Removes one level of indentation from each selected line that has it. */
export function removeIndentation(view: EditorView): boolean {
  const indentUnit = getIndentUnit(view.state);
  const changes = getSelectedLines(view.state)
    .filter(({ text }) => text.startsWith(indentUnit))
    .map(({ from }) => ({ from, to: from + indentUnit.length }));
  return changes.length > 0 && dispatchEdit(view, { changes });
}
