import type { ProfileTopic } from '../profiles/profile-form.ts';

export type SettingsParamList = {
  EditProfile: { topic: ProfileTopic };
  Consents: undefined;
  Country: undefined;
  TimeZone: undefined;
  Sources: undefined;
};
