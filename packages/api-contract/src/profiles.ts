import { profileSchema } from '@photo-calorie/domain';
import { accountSchema } from './accounts.ts';
import type { Route } from './route.ts';

export const saveProfileRoute = {
  method: 'PUT',
  path: '/v1/profile',
  summary: 'Create or replace the profile',
  access: 'consentingMember',
  body: profileSchema,
  response: accountSchema,
} satisfies Route;
