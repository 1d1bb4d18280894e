import { calculateCalorieTarget, profileSchema } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Row } from '../../components/layout.tsx';
import { TargetLimitNotice } from '../../components/target-limit-notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useToday } from '../accounts/use-today.ts';
import type { ProfileFieldsProps, ProfileTopic } from './profile-form.ts';

/** The calorie target of the form's current values, on the topics that affect it. */
export function LiveTarget({
  control,
  topic,
}: ProfileFieldsProps & { topic: ProfileTopic }): ReactNode {
  const { t } = useTranslation('profiles');
  const { formatAmount } = useFormatters();
  const today = useToday();
  const values = useWatch({ control });
  if (topic === 'allergies' || topic === 'preferences' || !profileSchema.allows(values)) {
    return null;
  }

  const { kcal, limit } = calculateCalorieTarget(values, today);
  const isCausedHere = topic === 'goal' || (topic === 'health' && limit?.reason === 'pregnancy');
  return (
    <>
      {limit && isCausedHere && <TargetLimitNotice limit={limit} />}
      <Row accessible aria-live="polite" justify="space-between" wraps>
        <AppText color="textMuted">{t('target.title')}</AppText>
        <AppText variant="title">{formatAmount(kcal, 'kcal')}</AppText>
      </Row>
    </>
  );
}
