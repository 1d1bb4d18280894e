import { type } from 'arktype';
import { languageSchema } from './accounts.ts';
import { type Route, timestampSchema } from './route.ts';

export const exportAccountRoute = {
  method: 'GET',
  path: '/v1/account/export',
  summary: 'Read everything that is stored about the user, with one list of records for each kind',
  access: 'user',
  response: type({ exportedAt: timestampSchema, data: 'Record<string, unknown[]>' }),
} satisfies Route;

export type AccountExport = typeof exportAccountRoute.response.infer;

export const exportDiaryRoute = {
  method: 'GET',
  path: '/v1/account/export/diary',
  summary: 'Read the diary as the content of a CSV file for a spreadsheet in that language',
  access: 'member',
  query: type({ language: languageSchema }),
  response: type({ csv: 'string' }),
} satisfies Route;

export const deleteHealthDataRoute = {
  method: 'DELETE',
  path: '/v1/account/health-data',
  summary: 'Delete the health data and keep the account; refused while the health consent is given',
  access: 'member',
} satisfies Route;

export const deleteAccountRoute = {
  method: 'DELETE',
  path: '/v1/account',
  summary: 'Delete the account with all its data and sessions',
  access: 'user',
} satisfies Route;
