import { LONG_NAME, openStory, readSample, type Scenes } from './scene';

async function findText(app, query: string) {
  await app.pressKeys('Control+f');
  await app.page.getByLabel('Find in document').fill(query);
  await app.getText(/^(No matches|[\d,]+ of [\d,]+)$/).waitFor();
}

async function showReplaceRow(app) {
  await app.page.getByRole('switch', { name: 'Replace' }).click();
}

export const EDITOR_SCENES: Scenes = {
  'editor-empty': async ({ app, showKeyboard }) => {
    await app.openText('', 'Untitled.txt');
    await showKeyboard();
  },
  'editor-reading': async ({ app, launchApp }) => {
    await launchApp({ typewriterOn: false });
    await openStory(app);
  },
  'editor-long-name': async ({ app, files }) => {
    await openStory(app, LONG_NAME);
    files.access.setFault('write', { delayMs: 10_000 });
    await app.typeText('A');
    await app.editorText.getByText('The lamp').click({ position: { x: 60, y: 10 } });
  },
  'editor-typing': async ({ app, launchApp, showKeyboard }) => {
    await launchApp({ focusHighlight: 'sentence' });
    await app.openText(readSample('The Lighthouse Log.txt').split(' and waited')[0]);
    await showKeyboard();
    await app.pressKeys('Control+End');
    await app.typeText(' and waited');
  },
  'editor-code': async ({ app, showKeyboard }) => {
    await app.openText(readSample('config.yaml').trimEnd(), 'config.yaml');
    await showKeyboard();
    await app.pressKeys('Control+End', 'Backspace', '1');
  },
  'editor-right-to-left': async ({ app, launchApp }) => {
    await launchApp({ typewriterOn: false });
    await app.openText(
      'Each paragraph has its own direction.\n\nلكل فقرة اتجاهها الخاص في هذا النص.\n\n每个段落都有自己的方向。',
    );
  },
  'find-empty': async ({ app, showKeyboard }) => {
    await openStory(app);
    await app.pressKeys('Control+f');
    await showKeyboard();
  },
  'find-matches': async ({ app, showKeyboard }) => {
    await openStory(app);
    await showKeyboard();
    await findText(app, 'tide');
    await app.pressButton('Next match');
  },
  'find-no-matches': async ({ app, showKeyboard }) => {
    await openStory(app);
    await showKeyboard();
    await findText(app, 'zebra');
    await showReplaceRow(app);
  },
  'find-replaced': async ({ app }) => {
    await openStory(app);
    await findText(app, 'tide');
    await showReplaceRow(app);
    await app.page.getByLabel('Replace with').fill('sea');
    await app.pressButton('Replace all');
  },
  'find-capped': async ({ app }) => {
    await app.openText(readSample('The Lighthouse Log.txt').repeat(7000));
    await findText(app, 'the');
  },
  crash: async ({ app }) => {
    await openStory(app);
    await app.causeRenderError();
  },
};
