import { LANGUAGES, profileSchema, timeZoneSchema } from '@photo-calorie/domain';
import { type } from 'arktype';
import { idSchema, type Route, timestampSchema } from './route.ts';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export const languageSchema = type.enumerated(...LANGUAGES);
export const roleSchema = type("'member' | 'coach'");
export const countrySchema = type(/^[A-Z]{2}$/).describe('an ISO 3166-1 alpha-2 code');
export const displayNameSchema = type(`string <= ${MAX_DISPLAY_NAME_LENGTH}`);

export const storeSchema = type("'appStore' | 'googlePlay'");

const entitlementSchema = type({ accessLevel: "'free'" }).or({
  accessLevel: "'premium'",
  store: storeSchema,
  /** Premium ends at this time unless the store confirms a renewal. It applies offline too. */
  expiresAt: timestampSchema,
  /** Null for a subscription that does not renew. */
  renewsAt: timestampSchema.or('null'),
});

export const accountSchema = type({
  id: idSchema,
  role: roleSchema,
  email: 'string | null',
  displayName: displayNameSchema,
  country: countrySchema,
  timeZone: 'string',
  /** Null until the member has decided. */
  consents: { health: 'boolean | null', coachSharing: 'boolean | null' },
  /** Null before the setup and without the health consent. */
  profile: profileSchema.or('null'),
  entitlement: entitlementSchema,
});

export type Role = typeof roleSchema.infer;
export type Store = typeof storeSchema.infer;
export type Entitlement = typeof entitlementSchema.infer;
export type Account = typeof accountSchema.infer;

export const getAccountRoute = {
  method: 'GET',
  path: '/v1/account',
  summary: 'Read the account with its consents and profile',
  access: 'user',
  response: accountSchema,
} satisfies Route;

export const updateAccountRoute = {
  method: 'PATCH',
  path: '/v1/account',
  summary: 'Change the display name, country or time zone',
  access: 'user',
  body: type({
    'displayName?': displayNameSchema,
    'country?': countrySchema,
    'timeZone?': timeZoneSchema,
  }),
  response: accountSchema,
} satisfies Route;

export type AccountChanges = typeof updateAccountRoute.body.infer;
