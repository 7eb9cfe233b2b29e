import {DRAWS_SCREENS} from './draws/drawsScreens';
import {GIVE_SCREENS} from './give/giveScreens';
import {IMPACT_SCREENS} from './impact/impactScreens';
import {NOTICES_SCREENS} from './notices/noticesScreens';
import {RANKING_SCREENS} from './ranking/rankingScreens';
import {RECORDS_SCREENS} from './records/recordsScreens';
import {SETTINGS_SCREENS} from './settings/settingsScreens';
import {SURVEYS_SCREENS} from './surveys/surveysScreens';
import {WALK_SCREENS} from './walk/walkScreens';

/** The screens that open over the tabs. They share one stack, so back always returns to where the walker was. */
export const WALKER_SCREENS = {
  ...GIVE_SCREENS,
  ...RECORDS_SCREENS,
  ...NOTICES_SCREENS,
  ...SURVEYS_SCREENS,
  ...SETTINGS_SCREENS,
  ...WALK_SCREENS,
  ...RANKING_SCREENS,
  ...DRAWS_SCREENS,
  ...IMPACT_SCREENS,
};
