import type { RouteTable } from '@/navigation/routes';
import { CodeScreen } from './CodeScreen';
import { SetupScreen } from './SetupScreen';
import { SignInScreen } from './SignInScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    SignIn: undefined;
    Setup: undefined;
    AcceptInvite: undefined;
    RecoverAdmin: undefined;
  }
}

export const routes: RouteTable<'SignIn' | 'Setup' | 'AcceptInvite' | 'RecoverAdmin'> = {
  SignIn: { component: SignInScreen, path: 'sign-in', permission: 'signedOut' },
  Setup: { component: SetupScreen, path: 'setup', permission: 'signedOut' },
  AcceptInvite: { component: CodeScreen, path: 'invite', permission: 'signedOut' },
  RecoverAdmin: { component: CodeScreen, path: 'recover', permission: 'signedOut' },
};
