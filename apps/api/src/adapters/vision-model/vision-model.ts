import { analyzePhoto, type PhotoAnalysis } from './analyze-photo.ts';
import type { CompletionClient } from './completion-client.ts';
import type { PhotoRequest } from './photo-prompt.ts';

/** Identifies and estimates; it never decides a level. Its methods reject with a `ModelError`. */
export interface VisionModel {
  analyzePhoto: (request: PhotoRequest) => Promise<PhotoAnalysis>;
}

export function createVisionModel(client: CompletionClient): VisionModel {
  return {
    analyzePhoto: (request) => analyzePhoto(client, request),
  };
}
