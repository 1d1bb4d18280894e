import type { TFunction } from 'i18next';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Row } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import type { Offer } from '../../services/billing.ts';
import { RADIUS, SPACING, useColors, useHasLargeText } from '../../theme/theme.ts';

function formatPeriod({ period }: Offer, t: TFunction<'subscriptions'>): string {
  return t(`periods.${period.unit}`, { count: period.count });
}

function formatTrial({ trialPeriod }: Offer, t: TFunction<'subscriptions'>): string | undefined {
  return trialPeriod ? t(`trials.${trialPeriod.unit}`, { count: trialPeriod.count }) : undefined;
}

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  onPress: () => void;
}

function OfferCard({ offer, isSelected, onPress }: OfferCardProps): ReactNode {
  const { t } = useTranslation('subscriptions');
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const trial = formatTrial(offer, t);
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: isSelected ? colors.accent : colors.surface,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, hasLargeText && styles.fullWidth, colorStyle]}
    >
      <Row justify="space-between">
        <AppText variant="heading">{offer.price}</AppText>
        <Icon
          source={isSelected ? CircleCheck : CircleIcon}
          color={isSelected ? 'accent' : 'outline'}
        />
      </Row>
      <AppText variant="caption" color="textMuted">
        {formatPeriod(offer, t)}
      </AppText>
      {trial && (
        <AppText variant="captionStrong" color="accent">
          {trial}
        </AppText>
      )}
    </Touchable>
  );
}

interface OfferListProps {
  offers: Offer[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function OfferList({ offers, selectedIndex, onSelect }: OfferListProps): ReactNode {
  const { t } = useTranslation('subscriptions');
  return (
    <Row role="radiogroup" aria-label={t('plans')} align="stretch" wraps>
      {offers.map((offer, index) => (
        <OfferCard
          key={offer.offerToken ?? offer.productId}
          offer={offer}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </Row>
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
      <AppText variant="heading">{`${offer.price} ${formatPeriod(offer, t)}`}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.surface,
    borderWidth: 2,
  },
  fullWidth: { flexBasis: '100%' },
});
