import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** `CHROMIUM_PATH`, or a Chromium on `PATH`. Undefined leaves the choice to Playwright. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

interface StorageState {
  cookies: never[];
  origins: { origin: string; localStorage: { name: string; value: string }[] }[];
}

/** A browser context's initial storage, in which the web app at `origin` holds `sessionToken`. */
export function createStorageState(origin: string, sessionToken?: string): StorageState {
  const value = JSON.stringify({ state: { sessionToken }, version: 0 });
  return {
    cookies: [],
    origins: sessionToken ? [{ origin, localStorage: [{ name: 'turnwell.session', value }] }] : [],
  };
}
