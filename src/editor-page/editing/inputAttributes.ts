import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { EditingMode } from '../../editor-protocol/configuration';
import { configurationField, getConfiguration } from '../configuration';

// iOS applies smart punctuation only while spellcheck is on.
const MODE_ATTRIBUTES: Record<EditingMode, Record<string, string>> = {
  prose: { autocorrect: 'on', autocapitalize: 'sentences', spellcheck: 'true' },
  code: { autocorrect: 'off', autocapitalize: 'off', spellcheck: 'false' },
};

/** Describes the text surface to the on-screen keyboard and to screen readers. */
export const inputAttributes: Extension = EditorView.contentAttributes.compute(
  [configurationField],
  (state) => ({ 'aria-label': 'Document text', ...MODE_ATTRIBUTES[getConfiguration(state).editingMode] }),
);
