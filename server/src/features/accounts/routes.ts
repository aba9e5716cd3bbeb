import * as api from '@fishing-permits/domain/api/accounts';
import { route } from '../../http/route.ts';
import { changePassword, changeProfile } from './change-account.ts';
import { deleteAccount } from './delete-account.ts';
import { exportOwnData } from './export-own-data.ts';
import { forgotPassword, resetPassword } from './reset-password.ts';
import { confirmEmail, signUp } from './sign-up.ts';

export const accountRoutes = [
  route(api.signUp, signUp),
  route(api.confirmEmail, confirmEmail),
  route(api.forgotPassword, forgotPassword),
  route(api.resetPassword, resetPassword),
  route(api.changeProfile, changeProfile),
  route(api.changePassword, changePassword),
  route(api.exportOwnData, exportOwnData),
  route(api.deleteAccount, deleteAccount),
];
