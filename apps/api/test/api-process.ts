import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { formatRouteUrl } from '@photo-calorie/api-contract';

export const PROCESS_TOKEN_SECRET = 'a test secret of at least 32 characters';

const MAIN_PATH = fileURLToPath(new URL('../src/main.ts', import.meta.url));
const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Runs the production entry in `photoDirectory`, where it finds no developer's `.env`. */
export function spawnApiProcess({ databaseUrl, modelUrl, modelConcurrency, photoDirectory }) {
  const child = spawn(process.execPath, ['--import', TSX_URL, MAIN_PATH], {
    cwd: photoDirectory,
    env: {
      PORT: '0',
      DATABASE_URL: databaseUrl,
      PGAPPNAME: 'api-process',
      TOKEN_SECRET: PROCESS_TOKEN_SECRET,
      PHOTO_DIRECTORY: photoDirectory,
      REQUESTS_PER_MINUTE: '1000000',
      VISION_MODEL_URL: modelUrl,
      VISION_MODEL_NAME: 'mock',
      VISION_MODEL_CONCURRENCY: String(modelConcurrency),
      // Required, but no test of a process sends mail.
      SMTP_URL: `smtp://${new URL(modelUrl).host}`,
      MAIL_FROM: 'no-reply@example.com',
      REPORT_MAIL_TO: 'reports@example.com',
      PRIVACY_URL: 'https://example.com/privacy',
      TERMS_URL: 'https://example.com/terms',
      IMPRINT_URL: 'https://example.com/imprint',
    },
  });
  const logLines = createInterface(child.stdout);
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({ exitCode, errorOutput }),
  );
  return { child, logLines, exit };
}

/** Resolves once the process listens. */
export async function startApiProcess(options) {
  const { child, logLines, exit } = spawnApiProcess(options);
  const port = await new Promise((resolve, reject) => {
    logLines.on('line', (line) => {
      const match = /listening at http:\/\/[\d.]+:(\d+)/.exec(line);
      if (match) resolve(Number(match[1]));
    });
    exit.then(({ errorOutput }) => reject(new Error(`The API process exited: ${errorOutput}`)));
  });

  async function callRoute(user, route, input = {}) {
    const response = await fetch(`http://127.0.0.1:${port}${formatRouteUrl(route, input)}`, {
      method: route.method,
      headers: {
        ...(user && { authorization: `Bearer ${user.tokens.accessToken}` }),
        ...(input.body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(input.body),
    });
    const { status } = response;
    return { status, body: status === 204 ? undefined : await response.json() };
  }

  return { child, port, exit, callRoute };
}
