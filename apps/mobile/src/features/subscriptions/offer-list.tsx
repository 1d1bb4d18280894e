import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { Row } from '../../components/layout.tsx';
import { OptionRow } from '../../components/list-row.tsx';
import type { Offer } from '../../services/billing.ts';

function formatPrice({ price, period }: Offer, t: TFunction<'subscriptions'>): string {
  return t(`prices.${period.unit}`, { price, count: period.count });
}

function formatTrial({ trialPeriod }: Offer, t: TFunction<'subscriptions'>): string | undefined {
  return trialPeriod ? t(`trials.${trialPeriod.unit}`, { count: trialPeriod.count }) : undefined;
}

interface OfferListProps {
  offers: Offer[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function OfferList({ offers, selectedIndex, onSelect }: OfferListProps): ReactNode {
  const { t } = useTranslation('subscriptions');
  return (
    <ListCard role="radiogroup" aria-label={t('plans')}>
      {offers.map((offer, index) => (
        <OptionRow
          key={offer.offerToken ?? offer.productId}
          role="radio"
          title={formatPrice(offer, t)}
          subtitle={formatTrial(offer, t)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </ListCard>
  );
}

/** The App Store requires the billed amount to be more prominent than a trial. */
export function OfferSummary({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('subscriptions');
  const trial = formatTrial(offer, t);
  return (
    <Row accessible justify="center" align="baseline" gap="xs" wraps>
      {trial && (
        <AppText variant="caption" color="textMuted">
          {t('trialBeforePrice', { trial })}
        </AppText>
      )}
      <AppText variant="heading">{formatPrice(offer, t)}</AppText>
    </Row>
  );
}
