export type DiaryParamList = {
  Trends: undefined;
};
