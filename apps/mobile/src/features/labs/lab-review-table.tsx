import { getLabMarkerLabel, type LabDraft, replaceSamplingDate } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { LabValueRow } from './lab-value-row.tsx';
import { SamplingDateField } from './sampling-date-field.tsx';

interface LabReviewTableProps {
  drafts: readonly LabDraft[];
  onChange: (drafts: LabDraft[]) => void;
  onEdit: (draft: LabDraft) => void;
}

/** Groups the rows by sampling date, since the pages may belong to different reports. */
export function LabReviewTable({ drafts, onChange, onEdit }: LabReviewTableProps): ReactNode {
  const { t } = useTranslation('labs');
  const { language } = useFormatters();
  const dates = [...new Set(drafts.map(({ sampledOn }) => sampledOn))];

  return dates.map((date) => (
    <Column key={date ?? 'undated'} gap="md">
      <SamplingDateField
        date={date}
        onChange={(newDate) => onChange(replaceSamplingDate(drafts, date, newDate))}
      />
      <ListCard>
        {drafts
          .filter(({ sampledOn }) => sampledOn === date)
          .map((draft) => (
            <LabValueRow
              key={draft.id}
              title={getLabMarkerLabel(draft.markerName, language)}
              labValue={draft}
              valueText={draft.valueText}
              reviewMessage={
                draft.issue ? t(`issues.${draft.issue}`, { valueText: draft.valueText }) : undefined
              }
              onPress={() => onEdit(draft)}
            />
          ))}
      </ListCard>
    </Column>
  ));
}
