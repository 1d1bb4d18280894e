import type { Scan, ScanFailure, ScanMode, ScanQuestion } from '@photo-calorie/api-contract';
import type { Language, Meal } from '@photo-calorie/domain';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Clarification } from '../../adapters/vision-model/photo-prompt.ts';

export interface ScanTables {
  scans: {
    userId: string;
    id: string;
    sequenceNumber: Generated<number>;
    mode: ScanMode;
    status: Scan['status'];
    language: Language;
    note: string;
    /** Written as JSON text, because pg would send an array as a PostgreSQL array. */
    clarifications: ColumnType<Clarification[], undefined, string>;
    question: ScanQuestion | null;
    meal: Meal | null;
    /** The diary entry whose corrections `meal` has. */
    entryId: string | null;
    remark: Generated<string>;
    failure: ScanFailure | null;
    /** When an unfinished scan counts as abandoned. */
    expiresAt: Date | null;
    createdAt: Date;
  };
  /** One row for each full scan. */
  quotaUnits: {
    userId: string;
    scanId: string;
    timeZone: string;
    /** Null once the scan is done. A reservation lapses by itself if its process dies. */
    reservedUntil: Date | null;
    createdAt: Date;
  };
}

export type ScanRow = Selectable<ScanTables['scans']>;

export type ScanKey = Pick<ScanRow, 'userId' | 'id'>;
