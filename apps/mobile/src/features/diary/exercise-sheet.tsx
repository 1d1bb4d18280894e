import {
  BURNED_KCAL_RANGE,
  estimateBurnedKcal,
  EXERCISE_ACTIVITIES,
  EXERCISE_MINUTES_RANGE,
  type ExerciseActivity,
} from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Chip } from '../../components/chip.tsx';
import { Field } from '../../components/field.tsx';
import { Row } from '../../components/layout.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { useAccount } from '../accounts/account-queries.ts';
import type { Draft, DraftSheetProps } from './entry-draft.ts';
import { EntryFormSheet } from './entry-form-sheet.tsx';

const DEFAULT_ACTIVITY = 'walking';
const DEFAULT_MINUTES = 30;

interface ExerciseValues {
  activity: ExerciseActivity;
  minutes: number;
  kcalBurned: number;
  isKcalEstimated: boolean;
}

function getDefaultValues(
  draft: Draft<'exercise'>,
  weightKg: number | undefined,
): Partial<ExerciseValues> {
  const {
    activity = DEFAULT_ACTIVITY,
    minutes = DEFAULT_MINUTES,
    kcalBurned,
    isKcalEstimated = false,
  } = draft;
  if (kcalBurned !== undefined || weightKg === undefined) {
    return { activity, minutes, kcalBurned, isKcalEstimated };
  }
  return {
    activity,
    minutes,
    kcalBurned: estimateBurnedKcal(activity, minutes, weightKg),
    isKcalEstimated: true,
  };
}

export function ExerciseSheet({
  draft,
  ...callbacks
}: DraftSheetProps<Draft<'exercise'>>): ReactNode {
  const { t } = useTranslation('diary');
  const { profile } = useAccount();
  const form = useForm<ExerciseValues>({
    defaultValues: getDefaultValues(draft, profile?.weightKg),
  });
  const [selectedActivity, isKcalEstimated] = useWatch({
    control: form.control,
    name: ['activity', 'isKcalEstimated'],
  });

  function updateEstimate(): void {
    const values = form.getValues();
    if (!profile || !values.minutes || !values.isKcalEstimated) return;
    const kcal = estimateBurnedKcal(values.activity, values.minutes, profile.weightKg);
    form.setValue('kcalBurned', kcal, { shouldValidate: true });
  }

  function restoreEstimate(): void {
    form.setValue('isKcalEstimated', true, { shouldDirty: true });
    updateEstimate();
  }

  function selectActivity(activity: ExerciseActivity): void {
    form.setValue('activity', activity, { shouldDirty: true });
    updateEstimate();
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
        onEdit={updateEstimate}
      />
      <NumberField
        control={form.control}
        name="kcalBurned"
        label={t('fields.kcalBurned')}
        unit="kcal"
        range={BURNED_KCAL_RANGE}
        hint={isKcalEstimated ? t('estimatedKcalHint') : t('typedKcalHint')}
        onEdit={() => form.setValue('isKcalEstimated', false)}
      />
      {!isKcalEstimated && (
        <Button variant="text" label={t('estimateKcal')} onPress={restoreEstimate} />
      )}
    </EntryFormSheet>
  );
}
