import { history } from '@codemirror/commands';
import { EditorState, type Extension, Text } from '@codemirror/state';
import { EditorView, placeholder } from '@codemirror/view';
import { clamp } from 'es-toolkit';
import type { DocumentText, EditorPosition } from '../editor-protocol/commands';
import type { EditorConfiguration } from '../editor-protocol/configuration';
import { focusHighlight } from './appearance/focusHighlight';
import { paragraphDirection } from './appearance/paragraphDirection';
import { theme } from './appearance/theme';
import { configurationField } from './configuration';
import { editFilter } from './editing/editFilter';
import { inputAttributes } from './editing/inputAttributes';
import { keyBindings } from './editing/keyBindings';
import { createEditEvents } from './events/editEvents';
import { pointerEvents } from './events/pointerEvents';
import { positionEvents } from './events/positionEvents';
import { statusEvents } from './events/statusEvents';
import { describeLineEndings, findExtension } from './find';
import { createScrolling } from './scrolling';
import { statisticsExtension } from './statistics';

export interface DocumentOptions extends DocumentText {
  loadId: number;
  position: EditorPosition;
}

const MIN_UNDO_STEP_COUNT = 1000;

const editableExtensions: Extension = placeholder('Start writing…');

// Without contenteditable no keyboard appears. tabindex keeps the keys for selecting and copying working.
const readOnlyExtensions: Extension = [
  EditorState.readOnly.of(true),
  EditorView.editable.of(false),
  EditorView.contentAttributes.of({ tabindex: '0' }),
];

/** Returns the nearest offset that is inside doc and not between the halves of a surrogate pair. */
function clampOffset(doc: Text, offset: number): number {
  const clampedOffset = clamp(offset, 0, doc.length);
  const isInsidePair = /[\udc00-\udfff]/.test(doc.sliceString(clampedOffset, clampedOffset + 1));
  return isInsidePair ? Math.max(0, clampedOffset - 1) : clampedOffset;
}

export function createEditorState(options: DocumentOptions, configuration: EditorConfiguration): EditorState {
  const { loadId, text, isReadOnly, lineBreak, position } = options;
  // Splitting at a string is several times faster than splitting at a regular expression.
  const doc = Text.of(text.split(text.includes('\r') ? /\r\n?|\n/ : '\n'));
  return EditorState.create({
    doc,
    selection: { anchor: clampOffset(doc, position.cursorOffset) },
    extensions: [
      configurationField.init(() => configuration),
      createEditEvents(loadId),
      editFilter,
      history({ minDepth: MIN_UNDO_STEP_COUNT }),
      isReadOnly ? readOnlyExtensions : editableExtensions,
      inputAttributes,
      keyBindings,
      theme,
      paragraphDirection,
      createScrolling(clampOffset(doc, position.scrollOffset)),
      focusHighlight,
      findExtension,
      describeLineEndings(text, doc, lineBreak),
      statisticsExtension,
      statusEvents,
      positionEvents,
      pointerEvents,
    ],
  });
}
