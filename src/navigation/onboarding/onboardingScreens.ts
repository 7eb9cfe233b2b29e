import {ConsentScreen} from '../../screens/onboarding/ConsentScreen';
import {HealthPromptScreen} from '../../screens/onboarding/HealthPromptScreen';
import {LocationPromptScreen} from '../../screens/onboarding/LocationPromptScreen';
import {NotificationPromptScreen} from '../../screens/onboarding/NotificationPromptScreen';
import {ProfileSetupScreen} from '../../screens/onboarding/ProfileSetupScreen';
import type {ProfileFormOutput} from '../../utils/validation/profileForm';
import type {ScreenTable} from '../screenTable';

type RegistrationParamList = {
  ProfileSetup: undefined;
  Consent: ProfileFormOutput;
};

type PermissionParamList = {
  HealthPrompt: undefined;
  LocationPrompt: undefined;
  NotificationPrompt: undefined;
};

export type OnboardingParamList = RegistrationParamList & PermissionParamList;

export const REGISTRATION_SCREENS: ScreenTable<RegistrationParamList> = {
  ProfileSetup: {component: ProfileSetupScreen},
  Consent: {component: ConsentScreen},
};

export const PERMISSION_SCREENS: ScreenTable<PermissionParamList> = {
  HealthPrompt: {component: HealthPromptScreen},
  LocationPrompt: {component: LocationPromptScreen},
  NotificationPrompt: {component: NotificationPromptScreen},
};
