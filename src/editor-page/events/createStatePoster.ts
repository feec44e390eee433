import type { EditorEvent } from '../../editor-protocol/events';
import { postEvent } from './postEvent';

/** Returns a function that posts an event unless it equals the previous event passed to that function. */
export function createStatePoster(): (event: EditorEvent) => void {
  let previousJson = '';
  return (event) => {
    const json = JSON.stringify(event);
    if (json !== previousJson) postEvent(event);
    previousJson = json;
  };
}
