import { expect, test } from '../preview/fixtures';

test('the preview’s file endpoint refuses another origin', async ({ app, request }) => {
  const response = await request.post(`${app.url}documents/listFileNames`, {
    headers: { Origin: 'http://localhost:1' },
    data: [],
  });

  expect(response.status()).toBe(403);
});

test('the preview’s file endpoint refuses a name outside its directory', async ({ app, request }) => {
  const response = await request.post(`${app.url}documents/createFile`, {
    headers: { Origin: new URL(app.url).origin },
    data: ['../outside.txt'],
  });

  expect(await response.json()).toMatchObject({ error: { code: 'permissionDenied' } });
});
