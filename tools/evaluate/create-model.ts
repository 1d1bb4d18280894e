import { DEV_MODEL_TIMEOUT_MS, loadDevConfig } from '@photo-calorie/api/dev/dev-config.ts';
import { createOpenAiCompletionClient } from '@photo-calorie/api/src/adapters/vision-model/openai-completion-client.ts';
import {
  createVisionModel,
  type VisionModel,
} from '@photo-calorie/api/src/adapters/vision-model/vision-model.ts';
import { InputError } from './input-error.ts';

const RECORDED_CONFIDENCE_PERCENT = 90;

/** Returns the model at `VISION_MODEL_URL`, or else one that replies with `recordedItems`. */
export function createModel(caseId: string, recordedItems?: { name: string }[]): VisionModel {
  const { model } = loadDevConfig();
  if (model) return createVisionModel(createOpenAiCompletionClient(model, DEV_MODEL_TIMEOUT_MS));
  if (!recordedItems) {
    throw new InputError(`case ${caseId}: recordedItems is required without VISION_MODEL_URL`);
  }

  // The recordings have no dish name; the first item's name adds no information.
  const dish = recordedItems[0]?.name;
  const items = recordedItems.map((item) => ({ ...item, confidence: RECORDED_CONFIDENCE_PERCENT }));
  const reply = JSON.stringify({ status: items.length > 0 ? 'done' : 'noFood', dish, items });
  return createVisionModel({
    requestCompletion: () => Promise.resolve(reply),
    streamCompletion: () => {
      throw new Error('Recorded replies cannot be streamed');
    },
  });
}
