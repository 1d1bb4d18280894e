import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Logo } from '../../components/logo.tsx';
import { SPACING, useColors } from '../../theme/theme.ts';

const BENEFITS = ['unlimitedScans', 'allChecks'] as const;

/** The paywall's heading, followed by what premium includes. */
export function PremiumHeader({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation('subscriptions');
  const colors = useColors();
  return (
    <>
      <Column gap="sm">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </Column>
      <Card style={{ gap: SPACING.xs, backgroundColor: colors.accentSoft }}>
        <Row justify="space-between">
          <AppText variant="heading" color="accent">
            {t('productName')}
          </AppText>
          <Logo size={36} />
        </Row>
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon source={Check} color="accent" size={20} />
            <AppText>{t(`benefits.${benefit}`)}</AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}
