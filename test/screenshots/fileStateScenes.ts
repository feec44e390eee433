import { openStory, readSample, type Scenes, STORY_NAME } from './scene';

async function failSave({ app, files }) {
  files.access.setFault('write', { code: 'diskFull' });
  await app.pressKeys('Control+End', 'Enter', 'Control+s');
  await app.getButton('Retry').waitFor();
}

async function causeConflict({ app, files }) {
  await openStory(app);
  files.writeFile(STORY_NAME, 'Rewritten elsewhere');
  await app.pressKeys('Control+End', 'Enter', 'Control+s');
  await app.getButton('Keep mine').waitFor();
}

async function openWithFault({ app, files }, fault) {
  files.writeFile('Morning pages.txt', '');
  files.access.setFault('read', fault);
  await app.openFile('Morning pages.txt');
}

export const FILE_STATE_SCENES: Scenes = {
  'file-save-error': async (context) => {
    await openStory(context.app);
    await failSave(context);
  },
  'file-save-error-keyboard': async (context) => {
    await openStory(context.app);
    await context.showKeyboard();
    await failSave(context);
  },
  'file-leave-unsaved': async (context) => {
    await openStory(context.app);
    await context.app.executeSql('PRAGMA query_only = ON');
    await failSave(context);
    await context.app.pressButton('Back');
  },
  'file-conflict': causeConflict,
  'file-conflict-dismissed': async (context) => {
    await causeConflict(context);
    await context.app.pressButton('Decide later');
  },
  'file-not-utf8': async ({ app, files }) => {
    files.writeFile(
      'Recette.txt',
      Buffer.from('Crème brûlée\n\nFaire chauffer la crème avec la vanille.', 'latin1'),
    );
    await app.openFile('Recette.txt');
  },
  'file-read-only': async ({ app, files }) => {
    files.writeFile(STORY_NAME, readSample(STORY_NAME));
    files.makeReadOnly(STORY_NAME);
    await app.openFile(STORY_NAME);
  },
  'file-loading': (context) => openWithFault(context, { delayMs: 10_000 }),
  'file-offline': (context) => openWithFault(context, { code: 'offline' }),
  'file-missing-after-wait': (context) => openWithFault(context, { code: 'notFound', delayMs: 300 }),
  'file-read-error': (context) => openWithFault(context, { code: 'ioError', delayMs: 300 }),
};
