import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { IngredientLineSheet } from './ingredient-line-sheet.tsx';

interface IngredientLinesProps {
  lines: string[];
  unresolvedLines: string[];
  onChange: (lines: string[]) => void;
}

export function IngredientLines({
  lines,
  unresolvedLines,
  onChange,
}: IngredientLinesProps): ReactNode {
  const { t } = useTranslation('recipeImports');
  // The index after the last line stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceLine(index: number, line: string | null): void {
    onChange([
      ...lines.slice(0, index),
      ...(line === null ? [] : [line]),
      ...lines.slice(index + 1),
    ]);
  }

  return (
    <>
      <ListCard>
        {lines.map((line, index) => (
          <ListRow key={index} title={line} onPress={() => setEditedIndex(index)}>
            {unresolvedLines.includes(line) && (
              <AppText variant="captionStrong" color="notRated">
                {t('ingredients.unresolved')}
              </AppText>
            )}
          </ListRow>
        ))}
        <ListRow
          icon={Plus}
          title={t('ingredients.add')}
          onPress={() => setEditedIndex(lines.length)}
        />
      </ListCard>
      {editedIndex !== null && (
        <IngredientLineSheet
          line={lines[editedIndex]}
          onSubmit={(line) => replaceLine(editedIndex, line)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
