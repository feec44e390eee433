import { openStory, type Scenes } from './scene';

async function openSheet(app, buttonName: 'Appearance' | 'Document') {
  await openStory(app);
  await app.pressTopBarButton(buttonName);
}

async function openExpandedAppearance(app) {
  await openSheet(app, 'Appearance');
  await app.pressButton('Resize sheet');
}

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openVersionHistory(app) {
  await openStory(app);
  await app.pressKeys('Control+End');
  await app.typeText('And so it did.');
  await app.pressKeys(
    'Control+a',
    'x',
    'Control+z',
    'Control+End',
    '!',
    'Control+a',
    'x',
    'Control+z',
    'Control+Home',
  );
  await app.pressTopBarButton('Document');
  await app.executeSql(
    "UPDATE snapshots SET created_at = strftime('%Y-%m-%dT%H:%M:%fZ', created_at, '-1 day') WHERE reason = 'opened'",
  );
  await app.pressButton('Version history');
}

export const SHEET_SCENES: Scenes = {
  'appearance-half': ({ app }) => openSheet(app, 'Appearance'),
  'appearance-expanded': async ({ app, launchApp }) => {
    await launchApp({ lineHeight: 1.75, widthMode: 'percent' });
    await openExpandedAppearance(app);
  },
  'appearance-end': async ({ app }) => {
    await openExpandedAppearance(app);
    await scrollToCenter(app.getButton('Reset to default'));
  },
  'appearance-typewriter-off': async ({ app }) => {
    await openExpandedAppearance(app);
    await app.chooseOption(/^Minimal/);
    await scrollToCenter(app.getButton('Reset to default'));
  },
  'appearance-invalid-width': async ({ app }) => {
    await openExpandedAppearance(app);
    await app.chooseOption('Fixed');
    await app.page.getByLabel('Width in points').fill('12');
    await scrollToCenter(app.page.getByLabel('Width in points'));
  },
  'appearance-typeface': async ({ app }) => {
    await openExpandedAppearance(app);
    await app.pressButton(/^Typeface/);
  },
  'document-sheet': ({ app }) => openSheet(app, 'Document'),
  'document-go-to': async ({ app }) => {
    await openSheet(app, 'Document');
    await app.pressButton('Go to…');
  },
  'document-go-to-empty': async ({ app }) => {
    await app.openText('A note with no headings.');
    await app.pressTopBarButton('Document');
    await app.pressButton('Go to…');
    await app.page.getByLabel('Line number').fill('40');
  },
  'document-versions': ({ app }) => openVersionHistory(app),
  'document-versions-empty': async ({ app }) => {
    await openSheet(app, 'Document');
    await app.pressButton('Version history');
  },
  'document-versions-error': async ({ app }) => {
    await openSheet(app, 'Document');
    await app.executeSql('DROP TABLE snapshots');
    await app.pressButton('Version history');
  },
  'document-version-preview': async ({ app }) => {
    await openVersionHistory(app);
    await app.pressButton(/When opened/);
  },
  'document-version-delete': async ({ app }) => {
    await openVersionHistory(app);
    await app.pressButton(/When opened/);
    await app.pressButton('Delete this version');
  },
};
