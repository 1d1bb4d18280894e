import { createTypedMeal, MAX_MEAL_ITEM_COUNT, MAX_TYPED_MEAL_LENGTH } from '@photo-calorie/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Notice } from '../../components/notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useDiscardGuard } from '../../navigation/use-discard-guard.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';

export function TypeMealScreen({ route, navigation }: ScreenProps<'TypeMeal'>): ReactNode {
  const { t } = useTranslation(['meals', 'common']);
  const { formatNumber } = useFormatters();
  const catalog = useFoodCatalog();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  // Below the result screen, this one closes without a question when the meal is saved.
  useDiscardGuard(useIsFocused() && text.trim() !== '');

  const errorMessages = {
    empty: t('typed.empty'),
    tooLong: t('common:textTooLong', { maxLength: formatNumber(MAX_TYPED_MEAL_LENGTH) }),
    tooManyItems: t('typed.tooManyItems', { maxCount: MAX_MEAL_ITEM_COUNT }),
  };

  function checkMeal(): void {
    if (!catalog) return;
    const result = createTypedMeal(text, catalog);
    if (result.status !== 'parsed') {
      setErrorMessage(errorMessages[result.status]);
      return;
    }
    Keyboard.dismiss();
    navigation.navigate('Meal', {
      meal: result.meal,
      scanId: null,
      position: route.params?.position,
    });
  }

  return (
    <Screen footer={<Button label={t('typed.check')} onPress={checkMeal} isLoading={!catalog} />}>
      {/* No maxLength: it would cut a pasted label silently, and with it an allergen. */}
      <TextField
        label={t('typed.label')}
        placeholder={t('typed.placeholder')}
        errorMessage={errorMessage}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(undefined);
        }}
        multiline
        autoFocus
      />
      <Notice message={t('typed.hint')} />
    </Screen>
  );
}
