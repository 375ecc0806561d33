// Drives the built desktop app on the current X display, for its test and its benchmark.
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import attempt from 'lodash-es/attempt';
import { createTemporaryDirectory, findTool } from './tools';

const TIMEOUT_MS = 60_000;
const PLAY_BUTTON = { x: 980, y: 32 };

/** `point` is relative to the app's window at its default size of 1280 by 800. */
export function clickInWindow({ x, y }: { x: number; y: number }): void {
  const command = `search --sync --onlyvisible --name ^Gyrefold$ mousemove --window %1 ${x} ${y} click 1`;
  execFileSync(findTool('xdotool'), command.split(' '), { timeout: TIMEOUT_MS });
}

/** The app registers its JACK ports only while it plays. */
export const isDesktopAppPlaying = () =>
  execFileSync(findTool('jack_lsp'), { encoding: 'utf8' }).includes('Gyrefold:out_1');

/** Starts the app with `settings` as its stored settings. It ends with this process. */
export function launchDesktopApp(program: string, settings: object): ChildProcess {
  const dataDirectory = createTemporaryDirectory();
  const settingsDirectory = join(dataDirectory, 'Gyrefold/settings');
  mkdirSync(settingsDirectory, { recursive: true });
  writeFileSync(join(settingsDirectory, 'settings.json'), JSON.stringify({ schemaVersion: 1, ...settings }));
  const app = spawn(program, { env: { ...process.env, XDG_DATA_HOME: dataDirectory }, stdio: 'ignore' });
  app.unref();
  process.prependListener('exit', () => app.kill());
  return app;
}

/** Retries, because clicks are lost until the page has loaded. */
export async function pressPlay(): Promise<void> {
  for (const endMs = Date.now() + TIMEOUT_MS; Date.now() < endMs;) {
    // xdotool's search fails with BadWindow if a start-up window closes while it runs.
    attempt(() => clickInWindow(PLAY_BUTTON));
    await sleep(3000);
    if (isDesktopAppPlaying()) return;
  }
  throw new Error(`The desktop app opened no JACK port within ${TIMEOUT_MS} ms.`);
}

/** Closes the app's JACK client. A server whose client was killed takes long to exit, and keeps its name. */
export async function pressPause(): Promise<void> {
  clickInWindow(PLAY_BUTTON);
  for (const endMs = Date.now() + TIMEOUT_MS; Date.now() < endMs;) {
    await sleep(200);
    if (!isDesktopAppPlaying()) return;
  }
  throw new Error(`The desktop app did not close its JACK ports within ${TIMEOUT_MS} ms.`);
}
