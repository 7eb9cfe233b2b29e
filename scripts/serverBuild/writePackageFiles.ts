import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import rootManifest from '../../package.json';
import {RUNTIME_DEPENDENCIES} from './runtimeDependencies';

// On a host with much memory, V8 otherwise lets the heap reach four times its live size.
const START_COMMAND = 'node --heap-growing-percent=30 main.js';

interface LockedPackage {
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, {optional?: boolean}>;
}

/** Keyed by location, such as `node_modules/a/node_modules/b`. The project itself is `''`. */
type LockedPackages = Record<string, LockedPackage>;

function listDependencyNames(lockedPackage: LockedPackage): string[] {
  const {
    dependencies,
    optionalDependencies,
    peerDependencies = {},
    peerDependenciesMeta = {},
  } = lockedPackage;
  return [
    ...Object.keys({...dependencies, ...optionalDependencies}),
    ...Object.keys(peerDependencies).filter(
      name => !peerDependenciesMeta[name]?.optional,
    ),
  ];
}

/** Finds `name` as Node does: in the nearest node_modules at or above `directory`. */
function resolvePackage(
  packages: LockedPackages,
  directory: string,
  name: string,
): [string, LockedPackage] {
  const location = path.posix.join(directory, 'node_modules', name);
  const lockedPackage = packages[location];
  if (lockedPackage) {
    return [location, lockedPackage];
  }
  if (directory === '.') {
    throw new Error(`package-lock.json has no entry for ${name}`);
  }
  return resolvePackage(packages, path.posix.dirname(directory), name);
}

/** The part of the workspace's lockfile that the server needs, so that it runs on the tested versions. */
function selectRuntimePackages(packages: LockedPackages): LockedPackages {
  const selectedPackages = new Map(
    Object.keys(RUNTIME_DEPENDENCIES).map(name =>
      resolvePackage(packages, 'server', name),
    ),
  );
  // A Map's iterator also visits the entries added during the loop.
  for (const [location, lockedPackage] of selectedPackages) {
    if (!location.startsWith('node_modules/')) {
      throw new Error(`${location} is not hoisted; add it to BUNDLED_PACKAGES`);
    }
    for (const name of listDependencyNames(lockedPackage)) {
      selectedPackages.set(...resolvePackage(packages, location, name));
    }
  }
  return Object.fromEntries(selectedPackages);
}

function writeJsonFile(filePath: string, content: object): Promise<void> {
  return writeFile(filePath, `${JSON.stringify(content, null, 2)}\n`);
}

/** Writes the package.json and lockfile from which `npm ci` installs the built server. */
export async function writePackageFiles(
  outputDirectory: string,
): Promise<void> {
  const workspaceLockfile: {packages: LockedPackages} = JSON.parse(
    await readFile('package-lock.json', 'utf8'),
  );
  const {version, engines, overrides} = rootManifest;
  const project = {
    name: 'michikusa-server',
    version,
    engines,
    dependencies: RUNTIME_DEPENDENCIES,
  };

  await writeJsonFile(path.join(outputDirectory, 'package.json'), {
    ...project,
    private: true,
    type: 'module',
    scripts: {start: START_COMMAND, serve: START_COMMAND, cli: 'node cli.js'},
    overrides,
  });
  await writeJsonFile(path.join(outputDirectory, 'package-lock.json'), {
    ...workspaceLockfile,
    name: project.name,
    packages: {
      '': project,
      ...selectRuntimePackages(workspaceLockfile.packages),
    },
  });
}
