import {
  calendarDateSchema,
  planPositionSchema,
  profileSchema,
  recipeSchema,
} from '@photo-calorie/domain';
import { type } from 'arktype';
import { displayNameSchema } from './accounts.ts';
import { checkResultSchema } from './checks.ts';
import { diaryEntrySchema, listDailyIntakesRoute, listWeightsRoute } from './diary.ts';
import { listLabValuesRoute } from './labs.ts';
import { GRANTS, idParamsSchema, idSchema, type Route, timestampSchema } from './route.ts';
import { finishedScanSchema, listScansRoute } from './scans.ts';

/** Counts a member's coaches and open invites together. */
export const MAX_COACH_LINK_COUNT = 10;
export const MAX_INVITE_TEXT_LENGTH = 1000;

const grantSchema = type.enumerated(...GRANTS);

const grantStateSchema = type({
  isGranted: 'boolean',
  /** Of two states of a grant, the one with the higher version wins, whichever arrives first. */
  version: 'number.safe & number.integer >= 0',
});

const grantStatesSchema = type.Record(grantSchema, grantStateSchema).partial();

const inviteSchema = type({ id: idSchema, code: 'string', expiresAt: timestampSchema });

const coachLinkSchema = type({
  id: idSchema,
  coach: { displayName: displayNameSchema, email: 'string | null' },
  grantStates: grantStatesSchema,
});

const coachLinksSchema = type({ links: coachLinkSchema.array(), invites: inviteSchema.array() });

const clientSchema = type({
  id: idSchema,
  displayName: displayNameSchema,
  /** The date in the client's time zone. */
  today: calendarDateSchema,
  grants: grantSchema.array(),
});

const clientParamsSchema = type({ clientId: idSchema });

/** Keyed by the id of a meal entry or scan. Empty without the `profileConditions` grant. */
const checksByIdSchema = type({ '[string]': checkResultSchema.array() });

const clientPlanEntrySchema = planPositionSchema.merge({
  recipe: recipeSchema.omit('sourceUrl', 'sourceText'),
  /** Needs the `weight` grant, because a day's portions add up to the calorie target. */
  'portion?': 'number',
  /** Of one serving if `portion` is absent. */
  kcal: { amount: 'number', isComplete: 'boolean' },
  /** The levels at the planned portion, without reasons. Needs the `profileConditions` grant. */
  'checks?': checkResultSchema.array(),
});

export type GrantState = typeof grantStateSchema.infer;
export type GrantStates = typeof grantStatesSchema.infer;
export type Invite = typeof inviteSchema.infer;
export type CoachLink = typeof coachLinkSchema.infer;
export type CoachLinks = typeof coachLinksSchema.infer;
export type Client = typeof clientSchema.infer;
export type ClientPlanEntry = typeof clientPlanEntrySchema.infer;

export const listCoachLinksRoute = {
  method: 'GET',
  path: '/v1/coach-links',
  summary: "List the member's coaches and open invites",
  access: 'member',
  response: coachLinksSchema,
} satisfies Route;

export const createInviteRoute = {
  method: 'PUT',
  path: '/v1/coach-links/:id',
  summary: 'Create a single-use invite; repeating the request creates no second one',
  access: 'sharingMember',
  params: idParamsSchema,
  response: coachLinksSchema,
} satisfies Route;

export const setGrantRoute = {
  method: 'PUT',
  path: '/v1/coach-links/:id/grants/:grant',
  summary:
    'Give or withdraw one grant, unless a higher version is stored; returns the stored state',
  access: 'sharingMember',
  params: idParamsSchema.merge({ grant: grantSchema }),
  body: grantStateSchema,
  response: grantStateSchema,
} satisfies Route;

export const revokeCoachLinkRoute = {
  method: 'DELETE',
  path: '/v1/coach-links/:id',
  summary: "Revoke a coach's access or an open invite",
  access: 'member',
  params: idParamsSchema,
  response: coachLinksSchema,
} satisfies Route;

export const listClientsRoute = {
  method: 'GET',
  path: '/v1/clients',
  summary: "List the coach's clients with their grants",
  access: 'coach',
  response: type({ clients: clientSchema.array() }),
} satisfies Route;

export const redeemInviteRoute = {
  method: 'POST',
  path: '/v1/clients',
  summary: 'Redeem the invite code that the text contains',
  access: 'coach',
  body: type({ text: `string <= ${MAX_INVITE_TEXT_LENGTH}` }),
  response: clientSchema,
} satisfies Route;

export const removeClientRoute = {
  method: 'DELETE',
  path: '/v1/clients/:clientId',
  summary: 'End the link with a client',
  access: 'coach',
  params: clientParamsSchema,
} satisfies Route;

export const getClientDayRoute = {
  method: 'GET',
  path: '/v1/clients/:clientId/days/:date',
  summary: "Read a day's meals, water and exercise; kcalBurned is 0 without the weight grant",
  access: { grant: 'diary' },
  params: clientParamsSchema.merge({ date: calendarDateSchema }),
  response: type({ entries: diaryEntrySchema.array(), checksById: checksByIdSchema }),
} satisfies Route;

export const listClientIntakesRoute = {
  method: 'GET',
  path: '/v1/clients/:clientId/intakes',
  summary: "List a client's daily calories of the last 365 days, without targets",
  access: { grant: 'diary' },
  params: clientParamsSchema,
  response: listDailyIntakesRoute.response,
} satisfies Route;

export const listClientWeightsRoute = {
  method: 'GET',
  path: '/v1/clients/:clientId/weights',
  summary: "List a client's weight entries of the last 365 days, oldest first",
  access: { grant: 'weight' },
  params: clientParamsSchema,
  response: listWeightsRoute.response,
} satisfies Route;

export const listClientScansRoute = {
  method: 'GET',
  path: '/v1/clients/:clientId/scans',
  summary: "List a client's finished scans, the newest first",
  access: { grant: 'scans' },
  params: clientParamsSchema,
  query: listScansRoute.query,
  response: listScansRoute.response.merge({
    scans: finishedScanSchema.array(),
    checksById: checksByIdSchema,
  }),
} satisfies Route;

export const listClientLabValuesRoute = {
  method: 'GET',
  path: '/v1/clients/:clientId/lab-values',
  summary: "List a client's lab values, the newest first",
  access: { grant: 'labs' },
  params: clientParamsSchema,
  response: listLabValuesRoute.response,
} satisfies Route;

export const getClientPlanRoute = {
  method: 'GET',
  path: '/v1/clients/:clientId/meal-plans/:weekStart',
  summary: "Read a client's plan of the week that starts on that Monday",
  access: { grant: 'mealPlan' },
  params: clientParamsSchema.merge({ weekStart: calendarDateSchema }),
  response: type({ entries: clientPlanEntrySchema.array() }),
} satisfies Route;

export const getClientConditionsRoute = {
  method: 'GET',
  path: '/v1/clients/:clientId/conditions',
  summary: "Read a client's allergens, conditions and medication; null before the profile setup",
  access: { grant: 'profileConditions' },
  params: clientParamsSchema,
  response: type({
    profile: profileSchema.pick('allergens', 'conditions', 'medications').or('null'),
  }),
} satisfies Route;
