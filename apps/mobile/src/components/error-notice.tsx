import type { ReactNode } from 'react';
import { useErrorMessage } from '../i18n/use-error-message.ts';
import { Notice } from './notice.tsx';

/** Shows the translated cause of a failed request or write; nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const getErrorMessage = useErrorMessage();
  return error && <Notice isError message={getErrorMessage(error)} />;
}
