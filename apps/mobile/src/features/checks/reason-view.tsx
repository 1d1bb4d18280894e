import type { ReactNode } from 'react';
import { AppText } from '../../components/app-text.tsx';
import { Column } from '../../components/layout.tsx';
import { type PlainReason, useReasonText } from './use-reason-text.ts';

export function ReasonView({ reason }: { reason: PlainReason }): ReactNode {
  const getReasonText = useReasonText();
  const { statement, cause, details } = getReasonText(reason);
  return (
    <Column accessible gap="xs">
      <AppText variant={reason.level === 'critical' ? 'label' : 'body'}>{statement}</AppText>
      {cause && <AppText>{cause}</AppText>}
      {details && (
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      )}
    </Column>
  );
}
