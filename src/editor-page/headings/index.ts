import type { EditorView } from '@codemirror/view';
import { postEvent } from '../events/postEvent';
import { findHeadings } from './findHeadings';

export function postHeadings(view: EditorView): void {
  postEvent({ type: 'headings', headings: findHeadings(view.state.doc) });
}
