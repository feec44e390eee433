import { useEffect, useImperativeHandle } from 'react';
import type { EditorCommand } from '../../src/editor-protocol/commands';
import type { EditorEvent } from '../../src/editor-protocol/events';
import type { EditorHostProps } from '../../src/platform/Services';
import { FakeEditorPage } from '../fakes/FakeEditorPage';

/** Returns an EditorHost that runs a FakeEditorPage, and the means to observe and script it. */
export function createFakeEditorHost() {
  const commands: EditorCommand[] = [];
  const onRender = jest.fn();
  let deliverMessage: EditorHostProps['onMessage'] | undefined;
  const postEvent = (event: EditorEvent) => deliverMessage?.(JSON.stringify(event));
  const page = new FakeEditorPage(postEvent);

  function receiveMessage(message: string) {
    commands.push(JSON.parse(message));
    page.receiveCommand(JSON.parse(message));
  }

  function EditorHost({ ref, onMessage }: EditorHostProps) {
    onRender();
    useImperativeHandle(ref, () => ({ postMessage: receiveMessage, requestFocus: () => {} }), []);
    useEffect(() => {
      deliverMessage = onMessage;
      queueMicrotask(() => postEvent({ type: 'ready' }));
    }, [onMessage]);
    return null;
  }

  return { EditorHost, page, commands, postEvent, onRender };
}
