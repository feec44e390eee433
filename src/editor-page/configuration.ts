import { type EditorState, StateEffect, StateField } from '@codemirror/state';
import type { EditorConfiguration } from '../editor-protocol/configuration';

export const setConfiguration = StateEffect.define<EditorConfiguration>();

export const configurationField = StateField.define<EditorConfiguration>({
  create() {
    throw new Error('configurationField needs a value from configurationField.init.');
  },
  update: (configuration, transaction) =>
    transaction.effects.find((effect) => effect.is(setConfiguration))?.value ?? configuration,
});

export function getConfiguration(state: EditorState): EditorConfiguration {
  return state.field(configurationField);
}

/** A whole number, because scroll offsets are: a fraction would move the lines off the guide's grid. */
export function getLineHeightPx({ fontSizePx, lineHeight }: EditorConfiguration): number {
  return Math.round(fontSizePx * lineHeight);
}
