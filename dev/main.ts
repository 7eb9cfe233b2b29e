import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import {runCommand} from '../server/src/setupError';
import {createWebpackConfig} from './app/webpackConfig';
import {LOOPBACK_HOST, SERVER_URL} from './server/devContext';
import {startBackofficeBuild, startDevServer} from './server/startDevServer';

const APP_PORT = Number(process.env.APP_PORT || 8080);

async function startAppServer(): Promise<void> {
  const compiler = webpack(createWebpackConfig('development'));
  const firstBuild = new Promise(resolve =>
    compiler.hooks.done.tap('firstBuild', resolve),
  );
  const options = {
    host: LOOPBACK_HOST,
    port: APP_PORT,
    static: false,
    hot: false,
    setupExitSignals: false,
    historyApiFallback: true,
    client: {logging: 'warn' as const, overlay: {warnings: false}},
    proxy: [{context: ['/v1', '/dev', '/admin'], target: SERVER_URL}],
  };
  await new WebpackDevServer(options, compiler).start();
  await firstBuild;
  console.log(`Phone app    http://${LOOPBACK_HOST}:${APP_PORT}/`);
}

runCommand(async () => {
  await startDevServer();
  console.log('Building the phone app and the back office…');
  await Promise.all([startAppServer(), startBackofficeBuild()]);
});
