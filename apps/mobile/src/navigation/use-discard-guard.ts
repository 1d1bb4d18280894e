import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services.ts';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { showConfirmation } = useServices();
  return () =>
    showConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    });
}

/** Asks before a screen with unsaved changes closes. Call the returned function after saving. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const decision = isSavedRef.current ? Promise.resolve(true) : confirmDiscard();
    void decision.then((mayLeave) => {
      if (mayLeave) navigation.dispatch(data.action);
    });
  });

  return () => {
    isSavedRef.current = true;
  };
}
