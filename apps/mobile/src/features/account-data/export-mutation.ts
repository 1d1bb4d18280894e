import { exportAccountRoute, exportDiaryRoute } from '@photo-calorie/api-contract';
import type { Language } from '@photo-calorie/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { type Session, useSession } from '../../services/session/session.ts';
import { useToday } from '../accounts/use-today.ts';
import { readExchanges } from '../chat/chat-storage.ts';

// Years of entries are several megabytes, which takes long on a slow connection.
const REQUEST_OPTIONS = { timeoutMs: 120_000 };

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

export type ExportFormat = keyof typeof MIME_TYPES;

async function createAccountJson({ callApi, storage }: Session): Promise<string> {
  const { exportedAt, data } = await callApi(exportAccountRoute, {}, REQUEST_OPTIONS);
  // The chat exists only on the phone.
  const exchanges = await readExchanges(storage);
  const chat = exchanges.map(({ question, answer }) => ({ question, aiGeneratedAnswer: answer }));
  return JSON.stringify({ exportedAt, data: { ...data, chat } }, null, 2);
}

async function createDiaryCsv({ callApi }: Session, language: Language): Promise<string> {
  return (await callApi(exportDiaryRoute, { query: { language } }, REQUEST_OPTIONS)).csv;
}

/** Shares an export. The result counts the writes that it lacks because they could not be sent. */
export function useExportMutation(): UseMutationResult<
  { unsentCount: number },
  Error,
  ExportFormat
> {
  const { t } = useTranslation('accountData');
  const { language } = useFormatters();
  const { shareFile } = useServices();
  const session = useSession();
  const today = useToday();

  return useMutation({
    mutationFn: async (format) => {
      await session.outbox.syncWrites();
      const unsentCount = session.outbox.getWrites().length;
      const content =
        format === 'json'
          ? await createAccountJson(session)
          : await createDiaryCsv(session, language);
      const name = `${t(`export.fileNames.${format}`)}-${today}.${format}`;
      await shareFile({ name, mimeType: MIME_TYPES[format], content });
      return { unsentCount };
    },
  });
}
