export type AccountDataParamList = {
  AccountData: undefined;
};
