import type { ScanQuestion } from '@photo-calorie/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Sheet } from '../../components/sheet.tsx';

interface ClarifySheetProps {
  question: ScanQuestion;
  /** Null is "I don't know". */
  onAnswer: (answer: string | null) => void;
  onClose: () => void;
}

export function ClarifySheet({ question, onAnswer, onClose }: ClarifySheetProps): ReactNode {
  const { t } = useTranslation('scans');
  return (
    // Closing discards the photo, so it asks first.
    <Sheet title={t('clarify.title')} onClose={onClose} hasUnsavedChanges>
      <AppText>{question.text}</AppText>
      {question.options.map((option, index) => (
        <Button key={index} variant="secondary" label={option} onPress={() => onAnswer(option)} />
      ))}
      <Button variant="text" label={t('clarify.unknown')} onPress={() => onAnswer(null)} />
    </Sheet>
  );
}
