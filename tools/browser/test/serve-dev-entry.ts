import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

const ROOT_DIRECTORY = join(import.meta.dirname, '../../..');

// The dev entry looks for the API on this origin when Expo reports no host.
export const DEV_ORIGIN = 'http://localhost:3000';

/** Bundles the dev entry for the browser and returns the output directory. */
export async function exportDevEntry() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'photo-calorie-web-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  await promisify(execFile)(
    process.execPath,
    [
      join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: join(ROOT_DIRECTORY, 'apps/mobile/dev'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' },
    },
  );
  return outputDirectory;
}

/** Answers the page's requests from the bundle and from `api`; nothing reaches the network. */
export async function routeRequests(page, { outputDirectory, api }) {
  await page.route('**', async (route) => {
    const request = route.request();
    const { origin, pathname, search } = new URL(request.url());
    if (origin !== DEV_ORIGIN) return route.abort();
    if (!pathname.startsWith('/v1/')) {
      return route.fulfill({
        path: join(outputDirectory, pathname === '/' ? 'index.html' : pathname),
      });
    }

    const response = await api.app.inject({
      method: request.method(),
      url: pathname + search,
      headers: request.headers(),
      payload: request.postData(),
    });
    return route.fulfill({ status: response.statusCode, body: response.body });
  });
}
