import { MAX_MEAL_NOTE_LENGTH } from '@photo-calorie/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { TextSheet } from '../../components/text-sheet.tsx';
import { truncateQuote } from '../checks/quoted-text.ts';

interface NoteControlProps {
  note: string;
  onChange: (note: string) => void;
}

/** Edits the note in a sheet, because the keyboard would cover a field below the viewfinder. */
export function NoteControl({ note, onChange }: NoteControlProps): ReactNode {
  const { t } = useTranslation('scans');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon={Pencil}
        label={note ? t('note.edit', { note: truncateQuote(note) }) : t('note.add')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextSheet
          title={t('note.title')}
          label={t('note.label')}
          placeholder={t('note.placeholder')}
          initialText={note}
          maxLength={MAX_MEAL_NOTE_LENGTH}
          onSubmit={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
