import path from 'node:path';
import {APP_BUILD_DIRECTORY} from './buildDirectories';

const SERVER_PATH = /^\/(v1|dev)\//;

// A request that an unloading page sends escapes the browser's offline emulation.
function setPhoneNetwork(page, state) {
  return page.evaluate(
    network => void window.devControls.phoneStore.setState({network}),
    state,
  );
}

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
  await setPhoneNetwork(page, 'offline');
}

export async function reconnectNetwork(page) {
  await page.context().setOffline(false);
  await setPhoneNetwork(page, 'online');
}
