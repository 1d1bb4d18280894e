import { labRowSchema } from '@photo-calorie/domain';
import { type } from 'arktype';
import type { CompletionClient } from './completion-client.ts';
import { createLabCompletionRequest, LAB_REPLY_LIMITS } from './lab-prompt.ts';
import { parseReply } from './parse-reply.ts';

const replySchema = type({
  samplingDate: type.string.atMostLength(LAB_REPLY_LIMITS.dateLength),
  rows: labRowSchema.and({ marker: /\S/ }).array().atMostLength(LAB_REPLY_LIMITS.rowCount),
});

export interface LabRequest {
  jpegImage: Buffer;
}

/** Text as printed. The model parses and normalizes nothing. */
export type LabExtraction = typeof replySchema.infer;

export async function extractLabValues(
  client: CompletionClient,
  { jpegImage }: LabRequest,
): Promise<LabExtraction> {
  const replyText = await client.requestCompletion(createLabCompletionRequest(jpegImage));
  return parseReply(replyText, replySchema);
}
