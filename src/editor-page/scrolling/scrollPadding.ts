import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { EditorConfiguration } from '../../editor-protocol/configuration';
import { configurationField, getConfiguration, getLineHeightPx } from '../configuration';

function getCoveredEdgesPx({ insets }: EditorConfiguration): { top: number; bottom: number } {
  return { top: insets.topOverlayPx, bottom: Math.max(insets.sheetPx, insets.bottomOverlayPx) };
}

function createPaddingStyle(configuration: EditorConfiguration): string {
  // One page of padding lets the first and the last line reach the guide at any position.
  if (configuration.typewriter) return 'padding-top: 100vh; padding-bottom: 100vh';
  const { top, bottom } = getCoveredEdgesPx(configuration);
  const lineHeightPx = getLineHeightPx(configuration);
  return `padding-top: ${top + lineHeightPx}px; padding-bottom: calc(${bottom + lineHeightPx}px + 25vh)`;
}

export const scrollPadding: Extension = [
  EditorView.contentAttributes.compute([configurationField], (state) => ({
    style: createPaddingStyle(getConfiguration(state)),
  })),
  // Page Up and Page Down skip no covered text. With a guide near an edge, margins would displace the caret.
  EditorView.scrollMargins.of(({ state }) => {
    const configuration = getConfiguration(state);
    return configuration.typewriter ? null : getCoveredEdgesPx(configuration);
  }),
];
