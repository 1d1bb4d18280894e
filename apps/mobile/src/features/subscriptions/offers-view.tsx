import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionScreen } from '../../components/action-screen.tsx';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { LegalLinks } from '../app-config/legal-links.tsx';
import { CheckoutNotice } from './checkout-notice.tsx';
import { ManageSubscriptionButton } from './manage-subscription-button.tsx';
import { OfferList, OfferSummary } from './offer-list.tsx';
import { PremiumHeader } from './premium-header.tsx';
import { useCheckoutMutation, useOffersQuery } from './subscription-queries.ts';

interface OffersViewProps {
  reason: 'quotaUsed' | 'upgrade';
  onQuickScan: () => void;
}

export function OffersView({ reason, onQuickScan }: OffersViewProps): ReactNode {
  const { t } = useTranslation('subscriptions');
  const navigation = useNavigation();
  const { store } = useServices().billing;
  const { consents } = useAccount();
  const offersQuery = useOffersQuery();
  const checkoutMutation = useCheckoutMutation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const offer = offersQuery.data?.[selectedIndex];
  const isUnavailable = !offer && !offersQuery.isLoading;
  const runningAction = checkoutMutation.isPending ? checkoutMutation.variables.kind : null;

  const quickScanButton = (
    <Button
      variant={isUnavailable ? 'primary' : 'text'}
      label={t('useQuickScan')}
      onPress={onQuickScan}
    />
  );
  const footer = (
    <>
      <CheckoutNotice mutation={checkoutMutation} />
      {offer && <OfferSummary offer={offer} />}
      {isUnavailable ? (
        quickScanButton
      ) : (
        <Button
          label={t(offer?.trialPeriod ? 'startTrial' : 'subscribe')}
          onPress={() => offer && checkoutMutation.mutate({ kind: 'purchase', offer })}
          isLoading={runningAction === 'purchase'}
          isDisabled={!offer || runningAction !== null}
        />
      )}
    </>
  );

  return (
    <ActionScreen footer={footer} belowFooter={!isUnavailable && quickScanButton}>
      <PremiumHeader title={t(`${reason}.title`)} message={t(`${reason}.message`)} />
      {!consents.health && (
        <Notice message={t('consentNeeded')}>
          <Button
            variant="text"
            label={t('reviewConsent')}
            onPress={() => navigation.navigate('Consents')}
          />
        </Notice>
      )}
      {offersQuery.data ? (
        <Column gap="md">
          <OfferList
            offers={offersQuery.data}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <AppText variant="caption" color="textMuted">
            {t(`terms.${store}`)}
          </AppText>
        </Column>
      ) : (
        <QueryFallback query={offersQuery} />
      )}
      <Column>
        <Row justify="center" gap="xs" wraps>
          <Button
            variant="text"
            label={t('restore')}
            onPress={() => checkoutMutation.mutate({ kind: 'restore' })}
            isLoading={runningAction === 'restore'}
            isDisabled={runningAction !== null}
          />
          <ManageSubscriptionButton variant="text" />
        </Row>
        <LegalLinks />
      </Column>
    </ActionScreen>
  );
}
