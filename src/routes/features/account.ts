export type AccountParams = {
  ChangePassword: undefined;
};

export const accountScreens = {};
