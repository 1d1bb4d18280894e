export type LabParamList = {
  Labs: undefined;
};
