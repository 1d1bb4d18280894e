import type { Grant } from '@photo-calorie/api-contract';

/** Parameters only identify data, so that a screen has nothing to show once access has ended. */
export type CoachParamList = {
  CoachAccess: undefined;
  Client: { clientId: string };
  ClientCategory: { clientId: string; grant: Grant };
  ClientLabMarker: { clientId: string; markerName: string };
};
