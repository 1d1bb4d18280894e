import {
  deleteDiaryEntryRoute,
  getDiaryDayRoute,
  saveDiaryEntryRoute,
} from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { findTargetKcal } from '../profiles/profile-repository.ts';
import { deleteEntry, listEntries, upsertEntry } from './diary-repository.ts';

export function registerDiaryRoutes(app: FastifyInstance, { database }: Dependencies): void {
  registerRoute(app, getDiaryDayRoute, async ({ caller, params }) => ({
    date: params.date,
    targetKcal: await findTargetKcal(database, caller.id, params.date),
    entries: await listEntries(database, caller.id, params.date),
  }));

  registerRoute(app, saveDiaryEntryRoute, ({ caller, body }) =>
    upsertEntry(database, caller.id, body),
  );

  registerRoute(app, deleteDiaryEntryRoute, ({ caller, params }) =>
    deleteEntry(database, caller.id, params.id),
  );
}
