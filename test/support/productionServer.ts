import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, mkdtemp, readFile, symlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished, vi} from 'vitest';
import {bundleServer} from '../../scripts/serverBuild/bundleServer';
import {writePackageFiles} from '../../scripts/serverBuild/writePackageFiles';

const OUTPUT_TIMEOUT_MS = 50_000;

export const SECRET_KEY = 'k'.repeat(32);

export async function readJsonFile(directory, fileName) {
  return JSON.parse(await readFile(path.join(directory, fileName), 'utf8'));
}

/** Builds the server outside the checkout, where it can import only the packages that it declares. */
export async function buildProductionServer() {
  const directory = await mkdtemp(path.join(tmpdir(), 'michikusa-server-'));
  const sourcePaths = await bundleServer(directory);
  await writePackageFiles(directory);
  const {dependencies} = await readJsonFile(directory, 'package.json');
  for (const name of Object.keys(dependencies)) {
    const linkPath = path.join(directory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), {recursive: true});
    await symlink(path.resolve('node_modules', name), linkPath);
  }
  return {directory, sourcePaths};
}

/** Runs Node in `directory` with no variables but `environment`, until it exits or the test ends. */
export function startNodeProcess(directory, nodeArguments, environment = {}) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: directory,
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => (output += chunk));
  }
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });

  function matchOutput(pattern) {
    const match = output.match(pattern);
    if (!match) {
      throw new Error(`Output does not match ${pattern}:\n${output}`);
    }
    return match;
  }

  return {
    child,
    result,
    waitForOutput: pattern =>
      vi.waitFor(() => matchOutput(pattern), OUTPUT_TIMEOUT_MS),
  };
}

/** Starts the build's main.js on a free loopback port. */
export async function startServerProcess(directory, databaseUrl, smtpPort) {
  const serverProcess = startNodeProcess(directory, ['main.js'], {
    DATABASE_URL: databaseUrl,
    SECRET_KEY,
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'walk@example.jp',
    PORT: '0',
    METRICS_PORT: '0',
    LOAD_SHEDDING: 'false',
    MAX_REQUESTS_PER_MINUTE: '1000000',
  });
  const [, url] = await serverProcess.waitForOutput(
    /Server listening at ([^"]+)/,
  );
  return {...serverProcess, url};
}
