import path from 'node:path';

export const APP_BUILD_DIRECTORY = path.resolve('.cache/test-app');
export const BACKOFFICE_BUILD_DIRECTORY = path.resolve(
  '.cache/test-backoffice',
);
