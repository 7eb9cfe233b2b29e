import {toJapanDate} from '@michikusa/core/rules/calendar';
import {PHONE_STATE_KEY, TOKEN_KEY} from '../../../dev/app/storageKeys';
import {STORAGE_REGISTRY} from '../../../src/store/storageRegistry';

const GRANTED_PERMISSIONS = {
  healthAccess: 'granted',
  locationAccess: 'precise',
  notificationAccess: 'granted',
};

function buildInitialStorage(walker, phoneState) {
  const serializePhoneState = state =>
    JSON.stringify({version: 0, state: {stepsByDate: {}, ...state}});
  if (!walker) {
    return {[PHONE_STATE_KEY]: serializePhoneState(phoneState)};
  }
  return {
    [PHONE_STATE_KEY]: serializePhoneState({
      ...GRANTED_PERMISSIONS,
      ...phoneState,
    }),
    [TOKEN_KEY]: walker.token,
    [STORAGE_REGISTRY.session.key]: JSON.stringify({
      version: 1,
      state: {
        walkerId: walker.id,
        hasProfile: true,
        hasSeenPermissionPrompts: true,
      },
    }),
  };
}

/** Drives the app in `page`, and the simulated phone beneath it. */
export function createPhone(page, server) {
  const getState = () =>
    page.evaluate(() => window.devControls.phoneStore.getState());
  const setState = changes =>
    page.evaluate(
      state => void window.devControls.phoneStore.setState(state),
      changes,
    );

  return {
    page,
    getState,
    setState,

    /** First launch. With `walker`, the phone is signed in and has every permission. */
    async launch({walker = undefined, path = '', ...phoneState} = {}) {
      await page.addInitScript(
        storage => {
          if (localStorage.length === 0) {
            Object.assign(localStorage, storage);
          }
        },
        buildInitialStorage(walker, phoneState),
      );
      await page.goto(`${server.url}/${path}`);
    },

    async setSteps(steps, date = toJapanDate(server.clock.now())) {
      const {stepsByDate} = await getState();
      await setState({stepsByDate: {...stepsByDate, [date]: steps}});
    },

    /** Moves both clocks, runs the jobs that fall due, and returns the app to the foreground. */
    setClock: time =>
      page.evaluate(now => window.devControls.setServerClock(now), time),

    openNotification: linkPath =>
      page.evaluate(
        path => window.devControls.openNotification(path),
        linkPath,
      ),

    setPreferences: changes =>
      page.evaluate(async preferences => {
        const {stores} = await window.devControls.loadRuntime();
        await stores.preferences.saveState(preferences);
      }, changes),

    getButton: name =>
      page.getByRole('button', {name, exact: typeof name === 'string'}),

    pressButton(name) {
      return this.getButton(name).click();
    },

    openTab: name => page.getByRole('tab', {name, exact: true}).click(),

    fillField: (name, text) => page.getByRole('textbox', {name}).fill(text),

    /** Text on the visible screen; screens further down the stack stay in the document. */
    getText: text => page.getByText(text).filter({visible: true}),
  };
}
