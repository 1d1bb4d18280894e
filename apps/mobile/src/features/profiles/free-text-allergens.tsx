import {
  type FoodCatalog,
  resolveAllergen,
  splitAllergenText,
  toFoodReference,
} from '@photo-calorie/domain';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';

function ResolvedAllergenRow({ text, catalog }: { text: string; catalog: FoodCatalog }): ReactNode {
  const { t } = useTranslation(['profiles', 'checks']);
  const { language } = useFormatters();
  const { allergens, foods, unmatchedWords } = resolveAllergen(text, catalog);
  const names = [
    ...allergens.map((allergen) => t(`checks:allergens.${allergen}`)),
    ...foods.map((food) => toFoodReference(food).name[language]),
  ];
  const isMatched = unmatchedWords.length === 0;

  return (
    <ListRow
      icon={isMatched ? Check : CircleQuestionMark}
      title={text}
      subtitle={names.length > 0 ? t('allergenUnderstood', { names: names.join(', ') }) : undefined}
    >
      {!isMatched && (
        <AppText variant="captionStrong">
          {t('allergenUnmatched', { words: unmatchedWords.join(', ') })}
        </AppText>
      )}
    </ListRow>
  );
}

interface FreeTextAllergensProps {
  allergens: string[];
  onChange: (allergens: string[]) => void;
}

/** Every keystroke reaches the form. With an "Add" button, a typed allergy could be left unsaved. */
export function FreeTextAllergens({ allergens, onChange }: FreeTextAllergensProps): ReactNode {
  const { t } = useTranslation('profiles');
  const catalog = useFoodCatalog();
  const [typedText, setTypedText] = useState(allergens.join(', '));

  return (
    <Column gap="sm">
      <TextField
        label={t('otherAllergens')}
        placeholder={t('otherAllergensPlaceholder')}
        value={typedText}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(splitAllergenText(text));
        }}
      />
      {catalog && allergens.length > 0 && (
        <ListCard>
          {allergens.map((text) => (
            <ResolvedAllergenRow key={text} text={text} catalog={catalog} />
          ))}
        </ListCard>
      )}
    </Column>
  );
}
