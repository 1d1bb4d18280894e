import { analyzePhoto, type PhotoAnalysis } from './analyze-photo.ts';
import type { CompletionClient } from './completion-client.ts';
import { extractLabValues, type LabExtraction, type LabRequest } from './extract-lab-values.ts';
import { parseRecipe, type ParsedRecipe, type RecipeRequest } from './parse-recipe.ts';
import type { PhotoRequest } from './photo-prompt.ts';
import { streamChatAnswer, type ChatRequest } from './stream-chat-answer.ts';

/** Identifies and estimates; it never decides a level. Its methods reject with a `ModelError`. */
export interface VisionModel {
  analyzePhoto: (request: PhotoRequest) => Promise<PhotoAnalysis>;
  extractLabValues: (request: LabRequest) => Promise<LabExtraction>;
  parseRecipe: (request: RecipeRequest) => Promise<ParsedRecipe>;
  streamChatAnswer: (request: ChatRequest) => AsyncIterable<string>;
}

export function createVisionModel(client: CompletionClient): VisionModel {
  return {
    analyzePhoto: (request) => analyzePhoto(client, request),
    extractLabValues: (request) => extractLabValues(client, request),
    parseRecipe: (request) => parseRecipe(client, request),
    streamChatAnswer: (request) => streamChatAnswer(client, request),
  };
}
