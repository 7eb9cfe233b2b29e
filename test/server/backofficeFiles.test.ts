import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {startTestServer} from '../support/serverTest';

/** The files are written after the server has started, as they are in development. */
async function startServerWithFiles(settings = {}) {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), 'backoffice-'));
  onTestFinished(() => rm(parentDirectory, {recursive: true}));
  const backofficeDirectory = path.join(parentDirectory, 'build');
  const {app} = await startTestServer({
    settings: {backofficeDirectory, ...settings},
  });
  await app.ready();
  await mkdir(path.join(backofficeDirectory, 'assets'), {recursive: true});
  await writeFile(path.join(backofficeDirectory, 'index.html'), 'page');
  await writeFile(path.join(backofficeDirectory, 'assets/index.js'), 'script');
  return app;
}

test('/admin leads to the page, which is never cached', async () => {
  const app = await startServerWithFiles();
  const response = await app.inject(
    (await app.inject('/admin')).headers.location,
  );
  expect(response.body).toBe('page');
  expect(response.headers['cache-control']).toContain('max-age=0');
});

test('assets are cached for good', async () => {
  const app = await startServerWithFiles();
  expect(
    (await app.inject('/admin/assets/index.js')).headers['cache-control'],
  ).toContain('immutable');
});

test('a missing asset is not found', async () => {
  const app = await startServerWithFiles();
  expect((await app.inject('/admin/assets/missing.js')).statusCode).toBe(404);
});

test('the page may load images only from itself and the tile source', async () => {
  const app = await startServerWithFiles({
    mapTileUrl: 'https://{s}.tiles.example.com/{z}/{x}/{y}.png',
  });
  const policy = (await app.inject('/admin/')).headers[
    'content-security-policy'
  ];
  expect(policy).toContain("img-src 'self' data: https://*.tiles.example.com;");
});
