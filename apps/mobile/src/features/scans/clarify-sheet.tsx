import type { ScanQuestion } from '@photo-calorie/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/layout.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useServices } from '../../services/services.ts';

interface ClarifySheetProps {
  question: ScanQuestion;
  /** Null is "I don't know". */
  onAnswer: (answer: string | null) => void;
  onDiscard: () => void;
}

export function ClarifySheet({ question, onAnswer, onDiscard }: ClarifySheetProps): ReactNode {
  const { t } = useTranslation(['scans', 'common']);
  const { showConfirmation } = useServices();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('clarify.discardTitle'),
      message: t('clarify.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Sheet title={t('clarify.title')} onClose={() => void confirmDiscard()}>
      <AppText variant="label">{question.text}</AppText>
      <Column gap="sm">
        {question.options.map((option, index) => (
          <Button key={index} variant="secondary" label={option} onPress={() => onAnswer(option)} />
        ))}
        <Button variant="text" label={t('clarify.unknown')} onPress={() => onAnswer(null)} />
      </Column>
    </Sheet>
  );
}
