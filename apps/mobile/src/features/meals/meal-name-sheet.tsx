import { MAX_MEAL_NAME_LENGTH } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';

interface MealNameSheetProps {
  name: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function MealNameSheet({ name, onSubmit, onClose }: MealNameSheetProps): ReactNode {
  const { t } = useTranslation(['meals', 'common']);
  const [typedName, setTypedName] = useState(name);

  function submitName(): void {
    onSubmit(typedName.trim());
    onClose();
  }

  return (
    <Sheet title={t('rename')} onClose={onClose} hasUnsavedChanges={typedName !== name}>
      <TextField
        label={t('mealName')}
        value={typedName}
        onChangeText={setTypedName}
        maxLength={MAX_MEAL_NAME_LENGTH}
        autoFocus
      />
      <Button label={t('common:done')} onPress={submitName} isDisabled={typedName.trim() === ''} />
    </Sheet>
  );
}
