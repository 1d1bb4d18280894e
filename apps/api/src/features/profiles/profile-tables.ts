import type { CalendarDate, Profile, TargetInput } from '@photo-calorie/domain';

export interface RecordedWeight {
  kg: number;
  date: CalendarDate;
  updatedAt: Date;
}

export interface ProfileTables {
  profiles: Profile & { userId: string };
  /** The weight last typed into the profile. It applies unless the diary has a newer one. */
  profileWeights: RecordedWeight & { userId: string };
  /** What the calorie target was computed from, so that past days keep their target. */
  targetInputs: { userId: string; validFrom: CalendarDate; input: TargetInput };
}
