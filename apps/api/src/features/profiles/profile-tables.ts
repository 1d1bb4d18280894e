import type { CalendarDate, Profile, TargetInput } from '@photo-calorie/domain';

export interface ProfileTables {
  profiles: Profile & { userId: string };
  /** What the calorie target was computed from, so that past days keep their target. */
  targetInputs: { userId: string; validFrom: CalendarDate; input: TargetInput };
}
