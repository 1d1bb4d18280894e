import type { FoodCatalog } from '@photo-calorie/domain';
import type {
  CompletionClient,
  CompletionRequest,
} from '../src/adapters/vision-model/completion-client.ts';
import { streamFakeChatAnswer } from './fake-chat-answer.ts';
import { createFakeLabReply } from './fake-lab-extraction.ts';
import { createFakePhotoAnalysis } from './fake-photo-analysis.ts';
import { createFakeRecipeReply } from './fake-recipe-parsing.ts';

/** Replaces only the model server, so its replies pass the same validation as a real model's. */
export function createFakeCompletionClient(catalog: FoodCatalog): CompletionClient {
  const fakesBySchemaName: Record<
    string,
    (request: CompletionRequest) => object | Promise<object>
  > = {
    meal_analysis: createFakePhotoAnalysis(catalog),
    lab_report: createFakeLabReply,
    recipe: createFakeRecipeReply,
  };

  return {
    streamCompletion: streamFakeChatAnswer,
    async requestCompletion(request) {
      const createReply = fakesBySchemaName[request.replySchema.name];
      if (!createReply) throw new Error(`No fake for the reply schema ${request.replySchema.name}`);
      return JSON.stringify(await createReply(request));
    },
  };
}
