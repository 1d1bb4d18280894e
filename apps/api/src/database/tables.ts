import type { UserTables } from '../features/accounts/user-tables.ts';
import type { AuthTables } from '../features/auth/auth-tables.ts';
import type { DiaryTables } from '../features/diary/diary-tables.ts';
import type { ProfileTables } from '../features/profiles/profile-tables.ts';
import type { ScanTables } from '../features/scans/scan-tables.ts';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = UserTables & AuthTables & ProfileTables & ScanTables & DiaryTables;
