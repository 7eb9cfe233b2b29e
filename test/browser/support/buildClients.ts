import {promisify} from 'node:util';
import webpack from 'webpack';
import {createWebpackConfig} from '../../../dev/app/webpackConfig';
import {buildBackoffice} from '../../../dev/backoffice/buildBackoffice';
import {
  APP_BUILD_DIRECTORY,
  BACKOFFICE_BUILD_DIRECTORY,
} from './buildDirectories';

async function buildApp() {
  const stats = await promisify(webpack)(
    createWebpackConfig('production', APP_BUILD_DIRECTORY),
  );
  if (stats.hasErrors()) {
    throw new Error(stats.toString('errors-only'));
  }
}

/** Makes the optimised builds. `SKIP_BUILD=app,backoffice` reuses the last build of those it names. */
export default async function buildClients() {
  const skippedBuilds = process.env.SKIP_BUILD?.split(',') ?? [];
  await Promise.all([
    skippedBuilds.includes('backoffice') ||
      buildBackoffice(BACKOFFICE_BUILD_DIRECTORY, {watch: false}),
    skippedBuilds.includes('app') || buildApp(),
  ]);
}
