import { type ConsentRequest, recordConsentsRoute } from '@photo-calorie/api-contract';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useSession } from '../../services/session/session.ts';
import { type AccountMutation, useAccountMutation } from '../accounts/account-queries.ts';

/** Increase it whenever the meaning of a consent text in the translations changes. */
const CONSENT_TEXT_VERSION = '1';

export function useConsentsMutation(): AccountMutation<ConsentRequest['decisions']> {
  const { callApi } = useSession();
  const { language } = useFormatters();
  return useAccountMutation((decisions) =>
    callApi(recordConsentsRoute, {
      body: { decisions, language, textVersion: CONSENT_TEXT_VERSION },
    }),
  );
}
