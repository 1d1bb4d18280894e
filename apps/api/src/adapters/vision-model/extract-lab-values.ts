import type { CompletionClient } from './completion-client.ts';

export interface LabRequest {}
export interface LabExtraction {}

export function extractLabValues(
  client: CompletionClient,
  request: LabRequest,
): Promise<LabExtraction> {
  throw new Error('Not written yet');
}
