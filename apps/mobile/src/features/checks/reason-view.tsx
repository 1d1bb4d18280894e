import type { CheckReason, Substitute } from '@photo-calorie/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useReasonText } from './use-reason-text.ts';

function SubstituteTip({ substitute }: { substitute: Substitute }): ReactNode {
  const { t } = useTranslation('checks');
  const { language } = useFormatters();
  return (
    <Row>
      <Icon source={ArrowRightLeft} color="accent" size={15} />
      <AppText variant="captionStrong" color="accent">
        {substitute.kind === 'omit'
          ? t('substitute.omit')
          : t('substitute.replace', {
              food: substitute.food.name[language],
              replacedFood: substitute.replacedFood.name[language],
            })}
      </AppText>
    </Row>
  );
}

export function ReasonView({ reason }: { reason: CheckReason }): ReactNode {
  const getReasonText = useReasonText();
  const { statement, details } = getReasonText(reason);
  return (
    <Column accessible gap="xs">
      <AppText variant={reason.level === 'critical' ? 'label' : 'body'}>{statement}</AppText>
      {details && (
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      )}
      {reason.code === 'finding' && reason.substitute && (
        <SubstituteTip substitute={reason.substitute} />
      )}
    </Column>
  );
}
