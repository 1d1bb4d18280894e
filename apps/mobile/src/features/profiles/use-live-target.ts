import {
  calculateCalorieTarget,
  type CalorieTarget,
  isAllowedAge,
  type Profile,
  profileSchema,
} from '@photo-calorie/domain';
import { type Control, useWatch } from 'react-hook-form';
import { useToday } from '../accounts/use-today.ts';

/** Returns the calorie target of the form's current values, or null while one is invalid. */
export function useLiveTarget(control: Control<Profile>): CalorieTarget | null {
  const today = useToday();
  const values = useWatch({ control });
  return profileSchema.allows(values) && isAllowedAge(values.birthDate, today)
    ? calculateCalorieTarget(values, today)
    : null;
}
