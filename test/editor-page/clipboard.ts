import type { EditorPage } from './EditorPage';

/** Dispatches a paste event, because the system clipboard cannot hold NULs or unpaired surrogates. */
export async function pasteText(editor: EditorPage, text: string): Promise<void> {
  await editor.driver.evaluate((json) => {
    const { pageDocument, pageWindow } = window.host;
    const event = new pageWindow.Event('paste', { bubbles: true, cancelable: true });
    Object.assign(event, { clipboardData: { getData: () => JSON.parse(json) } });
    pageDocument.querySelector('.cm-content')?.dispatchEvent(event);
  }, JSON.stringify(text));
}
