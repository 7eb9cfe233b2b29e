import {expect} from '@playwright/test';
import {applyVariant, auditVariant, VARIANTS} from './auditScreen';

const API_URL_PATTERN = '**/v1/**';
const RETRY_LABEL = 'もう一度試す';
const SERVER_ERROR_REPLY = {
  status: 500,
  json: {code: 'internal_error', message: 'Simulated server error'},
};

function refetchQueries(page, {keepsCache}) {
  return page.evaluate(async shouldKeepCache => {
    const {queryClient} = await window.devControls.loadRuntime();
    void (shouldKeepCache
      ? queryClient.refetchQueries({type: 'active'})
      : queryClient.resetQueries({type: 'active'}));
  }, keepsCache);
}

async function auditOfflineWithCache(phone, name, content) {
  await phone.setState({network: 'offline'});
  await refetchQueries(phone.page, {keepsCache: true});
  await expect(
    phone.getText('時点の内容を表示しています').first(),
  ).toBeVisible();
  await expect(content).toBeVisible();
  await auditVariant(phone, `${name}-cached`, VARIANTS.standard);
}

async function auditOfflineWithoutCache(phone, name) {
  await refetchQueries(phone.page, {keepsCache: false});
  await expect(phone.getText('通信できませんでした').first()).toBeVisible();
  await expect(phone.getButton(RETRY_LABEL).first()).toBeVisible();
  await auditVariant(phone, `${name}-offline`, VARIANTS.largeText);
}

/** Holds every API request until the returned function is called, then answers each with status 500. */
async function holdRequests(page) {
  let failRequests;
  const released = new Promise(resolve => (failRequests = resolve));
  await page.route(API_URL_PATTERN, async route => {
    await released;
    await route.fulfill(SERVER_ERROR_REPLY);
  });
  return failRequests;
}

async function auditLoading(phone, name) {
  // The language comes first, because a query's key can include it.
  await phone.setPreferences({language: VARIANTS.englishDark.language});
  await phone.setState({network: 'online'});
  await refetchQueries(phone.page, {keepsCache: false});
  await expect(
    phone.page.getByRole('progressbar', {name: 'Loading'}).first(),
  ).toBeVisible();
  await auditVariant(phone, `${name}-loading`, VARIANTS.englishDark);
}

async function auditServerError(phone, name) {
  await expect(phone.getText('Something went wrong').first()).toBeVisible();
  await auditVariant(phone, `${name}-failed`, VARIANTS.englishDark);
}

async function expectRecoveryOnRetry(phone, content) {
  const retryButtons = phone.getButton(RETRY_LABEL);
  await expect(retryButtons.first()).toBeVisible();
  await phone.page.unroute(API_URL_PATTERN);
  await retryButtons.evaluateAll(buttons =>
    buttons.forEach(button => button.click()),
  );
  await expect(content).toBeVisible();
}

/**
 * Takes the current screen through four states, each audited in one variant: offline with cache,
 * offline without cache, loading and failed. `content` locates something that only loaded data
 * shows, in Japanese. The screen ends loaded and online, so that a test can go on.
 */
export async function auditQueryStates(phone, name, content) {
  const {page} = phone;
  await expect(content).toBeVisible();
  await auditOfflineWithCache(phone, name, content);
  await auditOfflineWithoutCache(phone, name);
  const failRequests = await holdRequests(page);
  await auditLoading(phone, name);
  failRequests();
  await auditServerError(phone, name);
  await applyVariant(phone, VARIANTS.standard);
  await expectRecoveryOnRetry(phone, content);
}
