import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

/** Shows a modal dialog. Resolves to the value passed to choose, or to null if the dialog is cancelled. */
function showPicker(
  title: string,
  renderContent: (choose: (fileName: string) => void) => ReactNode,
): Promise<string | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'picker';
  dialog.ariaLabel = title;
  const root = createRoot(dialog);
  flushSync(() =>
    root.render(
      <>
        <h1>{title}</h1>
        <p>The phone shows its own file manager here.</p>
        {renderContent((fileName) => dialog.close(fileName))}
        <button onClick={() => dialog.close()}>Cancel</button>
      </>,
    ),
  );
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      root.unmount();
      dialog.remove();
      resolve(dialog.returnValue || null);
    });
  });
}

export function showOpenPicker(fileNames: string[]): Promise<string | null> {
  return showPicker('Open a file', (choose) =>
    fileNames.map((fileName) => (
      <button key={fileName} className="file" onClick={() => choose(fileName)}>
        {fileName}
      </button>
    )),
  );
}

export function showSavePicker(suggestedName: string): Promise<string | null> {
  return showPicker('Name the file', (choose) => (
    <form action={(formData) => choose(String(formData.get('fileName')))}>
      <input
        name="fileName"
        aria-label="File name"
        defaultValue={suggestedName}
        required
        onFocus={(event) => event.target.select()}
      />
      <button type="submit">Save</button>
    </form>
  ));
}
