import {
  findLabMarker,
  getLabMarkerLabel,
  LAB_CELL_MAX_LENGTHS,
  type LabRow,
  listLabUnits,
  searchLabMarkers,
} from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInputProps } from 'react-native';
import { Chip } from '../../components/chip.tsx';
import type { FieldProps } from '../../components/field.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useHasLargeText } from '../../theme/theme.ts';

interface SuggestionsProps {
  labels: string[];
  onSelect: (label: string) => void;
}

function Suggestions({ labels, onSelect }: SuggestionsProps): ReactNode {
  if (labels.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row>
        {labels.map((label) => (
          <Chip key={label} label={label} onPress={() => onSelect(label)} />
        ))}
      </Row>
    </ScrollView>
  );
}

function listMarkerUnits(markerText: string): string[] {
  const marker = findLabMarker(markerText);
  return marker ? listLabUnits(marker) : [];
}

/** The previous range is not prefilled, because another laboratory may print a different one. */
function listRangeSuggestions(row: LabRow, previousRow: LabRow | undefined): string[] {
  if (row.reference || !previousRow?.reference) return [];
  const isComparable = row.marker === previousRow.marker && row.unit === previousRow.unit;
  return isComparable ? [previousRow.reference] : [];
}

interface LabRowFieldsProps {
  row: LabRow;
  /** A saved value whose range is suggested. */
  previousRow?: LabRow;
  onChange: (row: LabRow) => void;
  errorMessages: Partial<LabRow>;
  valueHint?: string;
}

export function LabRowFields({
  row,
  previousRow,
  onChange,
  errorMessages,
  valueHint,
}: LabRowFieldsProps): ReactNode {
  const { t } = useTranslation('labs');
  const { language } = useFormatters();
  const hasLargeText = useHasLargeText();
  const cellStyle = hasLargeText ? styles.fullCell : styles.halfCell;
  const markerLabels = searchLabMarkers(row.marker).map(({ name }) =>
    getLabMarkerLabel(name, language),
  );

  function getFieldProps(cell: keyof LabRow): TextInputProps & FieldProps {
    return {
      label: t(`form.${cell}`),
      value: row[cell],
      onChangeText: (text) => onChange({ ...row, [cell]: text }),
      errorMessage: errorMessages[cell],
      maxLength: LAB_CELL_MAX_LENGTHS[cell],
      autoCorrect: false,
    };
  }

  /** Of several units none is preselected: CRP is as often printed in mg/L as in mg/dL. */
  function selectMarker(marker: string): void {
    const [firstUnit = '', ...otherUnits] = listMarkerUnits(marker);
    onChange({ ...row, marker, unit: otherUnits.length === 0 ? firstUnit : row.unit });
  }

  return (
    <>
      <TextField {...getFieldProps('marker')} placeholder={t('form.markerPlaceholder')} />
      <Suggestions
        labels={markerLabels.includes(row.marker) ? [] : markerLabels}
        onSelect={selectMarker}
      />
      <Row align="flex-start" gap="md" wraps={hasLargeText}>
        <Column style={cellStyle}>
          {/* The decimal keypad lacks the comparators. */}
          <TextField
            {...getFieldProps('value')}
            hint={valueHint}
            keyboardType="numbers-and-punctuation"
          />
        </Column>
        <Column style={cellStyle}>
          <TextField {...getFieldProps('unit')} autoCapitalize="none" />
        </Column>
      </Row>
      <Suggestions
        labels={listMarkerUnits(row.marker).filter((unit) => unit !== '' && unit !== row.unit)}
        onSelect={(unit) => onChange({ ...row, unit })}
      />
      <TextField
        {...getFieldProps('reference')}
        placeholder={t('form.referencePlaceholder')}
        keyboardType="numbers-and-punctuation"
      />
      <Suggestions
        labels={listRangeSuggestions(row, previousRow)}
        onSelect={(reference) => onChange({ ...row, reference })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  halfCell: { flex: 1 },
  fullCell: { width: '100%' },
});
