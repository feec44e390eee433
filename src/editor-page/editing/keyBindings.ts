import { defaultKeymap, historyKeymap } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { keymap } from '@codemirror/view';
import { insertLineBreak, insertTab, removeIndentation } from './indentation';

// The app handles Escape, Mod-F, Mod-G and Mod-S. Of these, defaultKeymap binds only Escape.
const inheritedBindings = defaultKeymap.filter(({ key }) => key !== 'Escape');

export const keyBindings: Extension = keymap.of([
  { key: 'Enter', run: insertLineBreak, shift: insertLineBreak },
  { key: 'Tab', run: insertTab, shift: removeIndentation },
  ...inheritedBindings,
  ...historyKeymap,
]);
