import { calendarDateSchema, labMeasurementSchema, labRowSchema } from '@photo-calorie/domain';
import { type } from 'arktype';
import { idParamsSchema, idSchema, type Route } from './route.ts';
import { MAX_PHOTO_BODY_BYTES, photoBase64Schema } from './scans.ts';

/** Decimal commas vanish at the size of a meal photo. */
export const LAB_PHOTO_MAX_SIDE_PX = 2400;

/** About 30 full reports. All of them fit the phone's persisted cache. */
export const MAX_LAB_VALUE_COUNT = 1000;

const labValueSchema = labMeasurementSchema.merge({ id: idSchema });
const labPageSchema = type({
  sampledOn: calendarDateSchema.or('null'),
  rows: labRowSchema.array(),
});

export type LabValue = typeof labValueSchema.infer;
export type LabPage = typeof labPageSchema.infer;

export const extractLabPageRoute = {
  method: 'POST',
  path: '/v1/lab-extractions',
  summary: 'Transcribe one photographed page of a lab report; nothing is stored',
  access: 'consentingMember',
  body: type({ photoBase64: photoBase64Schema }),
  maxBodyBytes: MAX_PHOTO_BODY_BYTES,
  response: labPageSchema,
} satisfies Route;

export const listLabValuesRoute = {
  method: 'GET',
  path: '/v1/lab-values',
  summary: 'List all lab values, the newest first',
  access: 'consentingMember',
  response: type({ values: labValueSchema.array() }),
} satisfies Route;

export const saveLabValuesRoute = {
  method: 'POST',
  path: '/v1/lab-values',
  summary:
    'Save lab values, all or none; each replaces the value with its id, or with its date, marker, number and unit',
  access: 'consentingMember',
  body: type({ values: labValueSchema.array().atLeastLength(1).atMostLength(MAX_LAB_VALUE_COUNT) }),
} satisfies Route;

export const deleteLabValueRoute = {
  method: 'DELETE',
  path: '/v1/lab-values/:id',
  summary: 'Delete a lab value',
  access: 'consentingMember',
  params: idParamsSchema,
} satisfies Route;
