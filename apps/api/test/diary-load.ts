import { EventEmitter, once } from 'node:events';
import { saveDiaryEntryRoute } from '@photo-calorie/api-contract';
import { addCalendarDays } from '@photo-calorie/domain';
import { buildWaterEntry } from './builders.ts';

const WRITERS_PER_PROCESS = 3;
const MAX_WRITE_COUNT = 50_000;
const DAY_COUNT = 1000;

/** Writes diary entries through every process. A writer ends when its process is unreachable. */
export function startDiaryLoad(apiProcesses, member) {
  const acknowledgedIds = [];
  const errorCodes = new Set();
  const emitter = new EventEmitter();
  let writeCount = 0;
  let isStopped = false;

  async function runWriter(apiProcess) {
    while (!isStopped && writeCount < MAX_WRITE_COUNT) {
      writeCount += 1;
      const body = buildWaterEntry({ date: addCalendarDays('2022-01-01', writeCount % DAY_COUNT) });
      const response = await apiProcess.callRoute(member, saveDiaryEntryRoute, { body });
      if (response.status === 204) acknowledgedIds.push(body.id);
      else errorCodes.add(response.body.code);
      emitter.emit('response');
    }
  }

  const writers = Promise.allSettled(
    apiProcesses.flatMap((apiProcess) =>
      Array.from({ length: WRITERS_PER_PROCESS }, () => runWriter(apiProcess)),
    ),
  );

  return {
    /** Resolves once `furtherCount` more writes are acknowledged. */
    async waitForWrites(furtherCount = 50) {
      const expectedCount = acknowledgedIds.length + furtherCount;
      while (acknowledgedIds.length < expectedCount) await once(emitter, 'response');
    },

    /** Returns the acknowledged writes that the database lacks, and the error codes received. */
    async stopWriters(pool) {
      isStopped = true;
      await writers;
      const { rows } = await pool.query(
        'SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM diary_entries',
        [acknowledgedIds],
      );
      return { lostWrites: rows, errorCodes: [...errorCodes] };
    },
  };
}
