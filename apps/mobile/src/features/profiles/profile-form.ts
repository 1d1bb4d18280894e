import type { Profile } from '@photo-calorie/domain';
import type { Control } from 'react-hook-form';

export const PROFILE_TOPICS = [
  'body',
  'activity',
  'goal',
  'allergies',
  'health',
  'preferences',
] as const;

export type ProfileTopic = (typeof PROFILE_TOPICS)[number];

export interface ProfileFieldsProps {
  control: Control<Profile>;
}

export interface ProfileTopicProps extends ProfileFieldsProps {
  topic: ProfileTopic;
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
