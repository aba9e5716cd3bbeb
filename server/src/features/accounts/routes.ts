import * as api from '@fishing-permits/domain/api/accounts';
import { route } from '../../http/route.ts';
import { changePassword, changeProfile } from './change-account.ts';
import { deleteAccount } from './delete-account.ts';
import { exportOwnData } from './export-own-data.ts';
import { requestCode } from './request-code.ts';
import { resetPassword } from './reset-password.ts';
import { signInByCode } from './sign-in-by-code.ts';
import { confirmEmail, signUp } from './sign-up.ts';

export const accountRoutes = [
  route(api.signUp, signUp),
  route(api.resendSignUpCode, requestCode('signUp')),
  route(api.confirmEmail, confirmEmail),
  route(api.requestSignInCode, requestCode('signIn')),
  route(api.signInByCode, signInByCode),
  route(api.forgotPassword, requestCode('reset')),
  route(api.resetPassword, resetPassword),
  route(api.changeProfile, changeProfile),
  route(api.changePassword, changePassword),
  route(api.exportOwnData, exportOwnData),
  route(api.deleteAccount, deleteAccount),
];
