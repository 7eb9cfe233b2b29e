import path from 'node:path';
import {APP_BUILD_DIRECTORY} from './buildDirectories';

const SERVER_PATH = /^\/(v1|dev)\//;

/** Cuts the browser's network. The app's own files stay readable, as an installed app's are. */
export async function disconnectNetwork(page) {
  await page.route(
    url => !SERVER_PATH.test(url.pathname),
    route => {
      const {pathname} = new URL(route.request().url());
      const fileName = pathname.includes('.') ? pathname : 'index.html';
      return route.fulfill({path: path.join(APP_BUILD_DIRECTORY, fileName)});
    },
  );
  await page.context().setOffline(true);
}

export function reconnectNetwork(page) {
  return page.context().setOffline(false);
}
