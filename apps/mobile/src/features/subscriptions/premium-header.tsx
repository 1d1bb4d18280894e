import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Logo } from '../../components/logo.tsx';

const BENEFITS = ['unlimitedScans', 'allChecks'] as const;

/** The paywall's heading, followed by what premium includes. */
export function PremiumHeader({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation('subscriptions');
  return (
    <>
      <Column gap="sm">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </Column>
      <Card>
        <Row gap="md">
          <Logo size={36} />
          <AppText variant="heading">{t('productName')}</AppText>
        </Row>
        {BENEFITS.map((benefit) => (
          <Row key={benefit} gap="md" align="flex-start">
            <Icon source={Check} color="accent" />
            <AppText>{t(`benefits.${benefit}`)}</AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}
