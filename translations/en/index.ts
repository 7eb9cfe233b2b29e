import type {WalkerErrorCode} from '@michikusa/core/contract/errorCodes';
import common from './common.json';
import device from './device.json';
import draws from './draws.json';
import expiry from './expiry.json';
import give from './give.json';
import home from './home.json';
import impact from './impact.json';
import notices from './notices.json';
import onboarding from './onboarding.json';
import ranking from './ranking.json';
import records from './records.json';
import settings from './settings.json';
import signIn from './signIn.json';
import surveys from './surveys.json';
import walk from './walk.json';

const errors: Record<WalkerErrorCode, string> = {
  ...common.errors,
  ...draws.errors,
  ...give.errors,
  ...ranking.errors,
  ...settings.errors,
  ...signIn.errors,
  ...surveys.errors,
  ...walk.errors,
};

export default {
  common,
  device,
  draws,
  errors,
  expiry,
  give,
  home,
  impact,
  notices,
  onboarding,
  ranking,
  records,
  settings,
  signIn,
  surveys,
  walk,
};
