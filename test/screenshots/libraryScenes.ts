import { LONG_NAME, openStory, type Scenes, STORY_NAME } from './scene';

const RECENTS = [
  { name: STORY_NAME, location: 'Novel', ageInHours: 2 },
  { name: 'Morning pages.txt', location: 'Journal', ageInHours: 24 },
  { name: 'Letter to the council.txt', location: 'Documents', ageInHours: 72 },
  { name: 'config.yaml', location: 'Home server', ageInHours: 144 },
  { name: 'Ideas.md', location: 'Notes', ageInHours: 750 },
];

async function seedRecents({ app, files }, recents = RECENTS) {
  for (const { name, location, ageInHours } of recents) {
    const { documentKey, bookmark } = files.access.getReference(name);
    const openedAt = new Date(Date.now() - ageInHours * 3_600_000).toISOString();
    await app.executeSql(
      `INSERT INTO recents (document_key, bookmark, display_name, location_label, last_opened_at, open_order)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [documentKey, bookmark, name, location, openedAt, -ageInHours],
    );
  }
  await app.launchApp();
}

async function leaveUnsavedText({ app, files }) {
  await seedRecents({ app, files });
  await openStory(app);
  files.access.setFault('write', { code: 'diskFull' });
  await app.typeText('A');
  await app.pressTopBarButton('Back');
  await app.getText('Unsaved writing was recovered').waitFor();
}

async function openAbout(app) {
  await app.pressButton('Menu');
  await app.page.getByRole('menuitem', { name: 'About and privacy' }).click();
}

export const LIBRARY_SCENES: Scenes = {
  'library-empty': async () => {},
  'library-recents': (context) => seedRecents(context),
  'library-twenty-recents': (context) =>
    seedRecents(context, [
      {
        name: LONG_NAME,
        location: 'Residents’ association, agendas and minutes of past years',
        ageInHours: 1,
      },
      ...Array.from({ length: 19 }, (_, index) => ({
        name: `Chapter ${19 - index}.txt`,
        location: 'Novel',
        ageInHours: 20 * (index + 1),
      })),
    ]),
  'library-swiped-row': async (context) => {
    await seedRecents(context);
    await context.app.swipeRecent('Morning pages.txt');
  },
  'library-long-press': async (context) => {
    await seedRecents(context);
    await context.app.getButton(/^Morning pages/).click({ delay: 800 });
  },
  'library-recovered-text': leaveUnsavedText,
  'library-dismiss-recovered-text': async (context) => {
    await leaveUnsavedText(context);
    await context.app.pressButton('Dismiss…');
  },
  'library-storage-failure': async ({ app }) => {
    await app.executeSql('PRAGMA user_version = 1000');
    await app.launchApp();
  },
  'library-missing-file': async (context) => {
    await seedRecents(context);
    await context.app.openRecent('Morning pages.txt');
  },
  'library-lost-permission': async (context) => {
    await seedRecents(context);
    context.files.access.setFault('read', { code: 'permissionDenied' });
    await context.app.openRecent('Morning pages.txt');
  },
  'library-file-too-large': async ({ app, files }) => {
    files.createLargeFile('server.log', 200_000_000);
    await app.openFile('server.log');
  },
  'library-menu': async (context) => {
    await seedRecents(context);
    await context.app.pressButton('Menu');
  },
  about: ({ app }) => openAbout(app),
  'about-shortcuts': async ({ app }) => {
    await openAbout(app);
    await app.pressButton('Keyboard shortcuts');
  },
  'about-licenses': async ({ app }) => {
    await openAbout(app);
    await app.pressButton('Licences');
  },
  'about-license-text': async ({ app }) => {
    await openAbout(app);
    await app.pressButton('Licences');
    await app.pressButton(/^Literata/);
  },
};
