import { type } from 'arktype';
import { accountSchema, languageSchema } from './accounts.ts';
import type { Route } from './route.ts';

export const CONSENT_KINDS = ['health', 'coachSharing'] as const;

export type ConsentKind = (typeof CONSENT_KINDS)[number];

export const recordConsentsRoute = {
  method: 'POST',
  path: '/v1/consents',
  summary: 'Give or withdraw consents',
  access: 'member',
  body: type({
    decisions: { 'health?': 'boolean', 'coachSharing?': 'boolean' },
    /** The version and language of the text that the member read. */
    textVersion: '0 < string <= 20',
    language: languageSchema,
  }),
  response: accountSchema,
} satisfies Route;

export type ConsentRequest = typeof recordConsentsRoute.body.infer;
