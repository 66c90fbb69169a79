import { ChangePasswordScreen } from '../../pages/account/ChangePasswordScreen';

export type AccountParams = {
  ChangePassword: undefined;
};

export const accountScreens = { ChangePassword: ChangePasswordScreen };
