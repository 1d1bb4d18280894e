export type LabParamList = {
  Labs: undefined;
  LabMarker: { markerName: string };
  LabReview: undefined;
};
