import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { TargetLimitNotice } from '../../components/target-limit-notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { ProfileFieldsProps, ProfileTopicProps } from './profile-form.ts';
import { useLiveTarget } from './use-live-target.ts';

export function LiveTargetCard({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { formatAmount } = useFormatters();
  const target = useLiveTarget(control);
  if (!target) return null;

  return (
    <Card>
      <Column accessible aria-live="polite" align="center">
        <AppText variant="captionStrong" color="textMuted">
          {t('target.title')}
        </AppText>
        <AppText variant="numeral" color="accent">
          {formatAmount(target.kcal, 'kcal')}
        </AppText>
      </Column>
      {target.limit && <TargetLimitNotice limit={target.limit} />}
    </Card>
  );
}

/** For the footer of the topics that determine the energy expenditure. */
export function LiveTargetRow({ control, topic }: ProfileTopicProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { formatAmount } = useFormatters();
  const target = useLiveTarget(control);
  if (!target || (topic !== 'body' && topic !== 'activity')) return null;

  return (
    <Row accessible aria-live="polite" justify="space-between" wraps>
      <AppText variant="captionStrong" color="textMuted">
        {t(target.limit ? 'target.limited' : 'target.title')}
      </AppText>
      <AppText variant="title">{formatAmount(target.kcal, 'kcal')}</AppText>
    </Row>
  );
}
