import type { DiaryEntry } from '@photo-calorie/api-contract';
import {
  BURNED_KCAL_RANGE,
  estimateBurnedKcal,
  EXERCISE_ACTIVITIES,
  EXERCISE_MINUTES_RANGE,
  type ExerciseActivity,
  QUICK_ADD_KCAL_RANGE,
  WATER_GLASS_ML,
  WATER_ML_RANGE,
  WEIGHT_KG_RANGE,
} from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/chip.tsx';
import { Field } from '../../components/field.tsx';
import { Row } from '../../components/layout.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useAccount } from '../accounts/account-queries.ts';
import type { EntryOfType } from './diary-collection.ts';
import { EntryFormSheet } from './entry-form-sheet.tsx';

const WATER_PRESETS_ML = [150, WATER_GLASS_ML, 500, 750];

/** A stored entry, or only the position of a new one. */
type Draft<Type extends DiaryEntry['type']> = Partial<EntryOfType<Type>> &
  Pick<EntryOfType<Type>, Extract<keyof EntryOfType<Type>, 'type' | 'date' | 'slot'>>;

export type EntryDraft = Draft<'quickAdd'> | Draft<'water'> | Draft<'exercise'> | Draft<'weight'>;

interface DraftSheetProps<Value extends EntryDraft> {
  draft: Value;
  onClose: () => void;
  onSaved?: () => void;
}

function QuickAddSheet({ draft, ...callbacks }: DraftSheetProps<Draft<'quickAdd'>>): ReactNode {
  const { t } = useTranslation('diary');
  const form = useForm<{ kcal: number }>({ defaultValues: { kcal: draft.kcal } });
  return (
    <EntryFormSheet
      title={t('quickAdd')}
      form={form}
      createEntry={(values, newRecord) => ({ ...newRecord, ...draft, ...values })}
      {...callbacks}
    >
      <NumberField
        control={form.control}
        name="kcal"
        label={t('fields.kcal')}
        unit="kcal"
        range={QUICK_ADD_KCAL_RANGE}
        hint={t('quickAddHint')}
        autoFocus
      />
    </EntryFormSheet>
  );
}

function WaterSheet({ draft, ...callbacks }: DraftSheetProps<Draft<'water'>>): ReactNode {
  const { t } = useTranslation('diary');
  const { formatAmount } = useFormatters();
  const form = useForm({ defaultValues: { ml: draft.ml ?? WATER_GLASS_ML } });
  const selectedMl = useWatch({ control: form.control, name: 'ml' });
  return (
    <EntryFormSheet
      title={t('groups.water')}
      form={form}
      createEntry={(values, newRecord) => ({ ...newRecord, ...draft, ...values })}
      {...callbacks}
    >
      <SegmentedControl
        label={t('fields.ml')}
        values={WATER_PRESETS_ML}
        selectedValue={selectedMl}
        getLabel={(ml) => formatAmount(ml, 'ml')}
        onSelect={(ml) => form.setValue('ml', ml, { shouldValidate: true })}
      />
      <NumberField
        control={form.control}
        name="ml"
        label={t('fields.ml')}
        unit="ml"
        range={WATER_ML_RANGE}
        isInteger
      />
    </EntryFormSheet>
  );
}

function WeightSheet({ draft, ...callbacks }: DraftSheetProps<Draft<'weight'>>): ReactNode {
  const { t } = useTranslation('diary');
  const { profile } = useAccount();
  const form = useForm<{ kg: number }>({ defaultValues: { kg: draft.kg ?? profile?.weightKg } });
  return (
    <EntryFormSheet
      title={t('groups.weight')}
      form={form}
      createEntry={(values, newRecord) => ({ ...newRecord, ...draft, ...values })}
      {...callbacks}
    >
      <NumberField
        control={form.control}
        name="kg"
        label={t('fields.kg')}
        unit="kg"
        range={WEIGHT_KG_RANGE}
        hint={t('weightHint')}
        autoFocus
      />
    </EntryFormSheet>
  );
}

interface ExerciseValues {
  activity: ExerciseActivity;
  minutes: number;
  kcalBurned: number;
}

function ExerciseSheet({ draft, ...callbacks }: DraftSheetProps<Draft<'exercise'>>): ReactNode {
  const { t } = useTranslation('diary');
  const { profile } = useAccount();
  const form = useForm<ExerciseValues>({
    defaultValues: {
      activity: draft.activity ?? 'walking',
      minutes: draft.minutes,
      kcalBurned: draft.kcalBurned,
    },
  });
  const selectedActivity = useWatch({ control: form.control, name: 'activity' });
  // A figure that the member typed, such as a watch's, is not replaced by an estimate.
  const [isKcalTyped, setIsKcalTyped] = useState(false);

  function suggestKcal(): void {
    const { activity, minutes } = form.getValues();
    if (!profile || !minutes || isKcalTyped) return;
    const kcal = estimateBurnedKcal(activity, minutes, profile.weightKg);
    form.setValue('kcalBurned', kcal, { shouldValidate: true });
  }

  function selectActivity(activity: ExerciseActivity): void {
    form.setValue('activity', activity, { shouldDirty: true });
    suggestKcal();
  }

  return (
    <EntryFormSheet
      title={t('groups.exercise')}
      form={form}
      createEntry={(values, newRecord) => ({ ...newRecord, ...draft, ...values })}
      {...callbacks}
    >
      <Field label={t('fields.activity')}>
        <Row wraps>
          {EXERCISE_ACTIVITIES.map((activity) => (
            <Chip
              key={activity}
              label={t(`activities.${activity}`)}
              isSelected={activity === selectedActivity}
              onPress={() => selectActivity(activity)}
            />
          ))}
        </Row>
      </Field>
      <NumberField
        control={form.control}
        name="minutes"
        label={t('fields.minutes')}
        unit="min"
        range={EXERCISE_MINUTES_RANGE}
        onEdit={suggestKcal}
      />
      <NumberField
        control={form.control}
        name="kcalBurned"
        label={t('fields.kcalBurned')}
        unit="kcal"
        range={BURNED_KCAL_RANGE}
        hint={t('burnedHint')}
        onEdit={() => setIsKcalTyped(true)}
      />
    </EntryFormSheet>
  );
}

/** Adds or edits an entry of any type but a meal. */
export function EditEntrySheet({ draft, ...callbacks }: DraftSheetProps<EntryDraft>): ReactNode {
  switch (draft.type) {
    case 'quickAdd':
      return <QuickAddSheet draft={draft} {...callbacks} />;
    case 'water':
      return <WaterSheet draft={draft} {...callbacks} />;
    case 'exercise':
      return <ExerciseSheet draft={draft} {...callbacks} />;
    case 'weight':
      return <WeightSheet draft={draft} {...callbacks} />;
  }
}
