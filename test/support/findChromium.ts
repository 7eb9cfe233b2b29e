import {existsSync} from 'node:fs';
import path from 'node:path';
import {SetupError} from '../../server/src/setupError';

// The headless shell opens a page in half the time of the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
