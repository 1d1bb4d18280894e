import { type Type, type } from 'arktype';
import { containsUnstorableText } from '../../database/unstorable-text.ts';
import { ModelError } from './completion-client.ts';

const CODE_FENCE = /^```(?:json)?|```$/gi;

const parseJson = type('string.json.parse');

/** Parses a complete JSON reply, with or without a Markdown fence. Anything else is an error. */
export function parseReply<Schema extends Type>(
  replyText: string,
  schema: Schema,
): Schema['infer'] {
  const json = parseJson(replyText.trim().replace(CODE_FENCE, ''));
  if (json instanceof type.errors) {
    throw new ModelError('invalidModelReply', 'The reply is not JSON');
  }

  const reply = schema(json);
  if (reply instanceof type.errors || containsUnstorableText(reply)) {
    throw new ModelError('invalidModelReply', 'The reply does not match its schema');
  }
  return reply;
}
