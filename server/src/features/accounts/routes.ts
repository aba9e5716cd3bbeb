import * as api from '@fishing-permits/domain/api/accounts';
import { route } from '../../http/route.ts';
import { changePassword, changeProfile } from './change-account.ts';
import { forgotPassword, resetPassword } from './reset-password.ts';
import { confirmEmail, signUp } from './sign-up.ts';

export const accountRoutes = [
  route(api.signUp, signUp),
  route(api.confirmEmail, confirmEmail),
  route(api.forgotPassword, forgotPassword),
  route(api.resetPassword, resetPassword),
  route(api.changeProfile, changeProfile),
  route(api.changePassword, changePassword),
];
