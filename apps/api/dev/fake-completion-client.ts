import type { FoodCatalog } from '@photo-calorie/domain';
import type {
  CompletionClient,
  CompletionRequest,
} from '../src/adapters/vision-model/completion-client.ts';
import { createFakePhotoAnalysis } from './fake-photo-analysis.ts';

/** Replaces only the model server, so its replies pass the same validation as a real model's. */
export function createFakeCompletionClient(catalog: FoodCatalog): CompletionClient {
  const fakesBySchemaName: Record<string, (request: CompletionRequest) => Promise<object>> = {
    meal_analysis: createFakePhotoAnalysis(catalog),
  };

  return {
    async requestCompletion(request) {
      const createReply = fakesBySchemaName[request.replySchema.name];
      if (!createReply) throw new Error(`No fake for the reply schema ${request.replySchema.name}`);
      return JSON.stringify(await createReply(request));
    },
  };
}
