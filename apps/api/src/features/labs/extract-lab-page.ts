import { LAB_PHOTO_MAX_SIDE_PX, type LabPage } from '@photo-calorie/api-contract';
import { getCalendarDate, parseSamplingDate } from '@photo-calorie/domain';
import type { Dependencies } from '../../dependencies.ts';
import { consumeModelCall } from '../../http/rate-limit.ts';
import type { User } from '../accounts/user-tables.ts';
import { normalizePhoto } from '../scans/normalize-photo.ts';

/** The photo exists only in this request's memory, so no failure can leave it behind. */
export async function extractLabPage(
  dependencies: Dependencies,
  user: User,
  photoBase64: string,
): Promise<LabPage> {
  const { visionModel, clock } = dependencies;
  await consumeModelCall(dependencies, user.id);
  const jpegImage = await normalizePhoto(photoBase64, LAB_PHOTO_MAX_SIDE_PX);
  const { samplingDate, rows } = await visionModel.extractLabValues({ jpegImage });
  const today = getCalendarDate(clock.getTime(), user.timeZone);
  return { sampledOn: parseSamplingDate(samplingDate, today), rows };
}
