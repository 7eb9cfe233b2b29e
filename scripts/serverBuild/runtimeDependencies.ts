import serverManifest from '../../server/package.json';

const BUNDLED_PACKAGES = [
  '@michikusa/core',
  // npm installs it under server/, where dist/server cannot resolve it.
  'commander',
];

/** The packages that the built server imports from node_modules, with their versions. */
export const RUNTIME_DEPENDENCIES: Record<string, string> = Object.fromEntries(
  Object.entries(serverManifest.dependencies).filter(
    ([name]) => !BUNDLED_PACKAGES.includes(name),
  ),
);
