import {SignInCodeScreen} from '../../screens/auth/SignInCodeScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {WelcomeScreen} from '../../screens/auth/WelcomeScreen';
import {TransferEntryScreen} from '../../screens/transfer/TransferEntryScreen';
import type {ScreenTable} from '../screenTable';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: {contact: string};
  TransferEntry: undefined;
};

export const AUTH_SCREENS: ScreenTable<AuthParamList> = {
  Welcome: {component: WelcomeScreen},
  SignIn: {component: SignInScreen},
  SignInCode: {component: SignInCodeScreen},
  TransferEntry: {component: TransferEntryScreen},
};
