import {i18n} from '../../../src/utils/i18n';
import {fillField, pressButton} from './testPhone';

const PERMISSION_PROMPT_COUNT = 3;

export async function requestSignInCode() {
  await pressButton('はじめる・ログイン');
  await fillField(/メールアドレス/, 'walker@example.com');
  await pressButton('確認コードを送る');
}

export async function skipPermissionPrompts() {
  for (let index = 0; index < PERMISSION_PROMPT_COUNT; index++) {
    await pressButton(i18n.t('onboarding.later'));
  }
}
