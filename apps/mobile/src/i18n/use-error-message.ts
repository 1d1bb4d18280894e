import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { getErrorCode } from '../services/app-error.ts';

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) => t(getErrorCode(error));
}

/** For a mutation's `onError`, where the screen has no room for an inline message. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => void toast.error(getErrorMessage(error));
}
