import { type CalendarDate, PLAN_SLOTS, type PlanSlot, toMealSlot } from '@photo-calorie/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Section } from '../../components/section.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SPACING } from '../../theme/theme.ts';
import { RecipeRow } from '../recipes/recipe-row.tsx';
import type { PlanEntry } from './plan-entry.ts';

function EmptySlotRow({ slotName, actions }: { slotName: string; actions: ReactNode }): ReactNode {
  const { t } = useTranslation('mealPlans');
  return (
    <Row justify="space-between" wraps style={styles.emptySlot}>
      <Column accessible style={styles.emptySlotTexts}>
        <AppText variant="captionStrong" color="accent">
          {slotName}
        </AppText>
        <AppText color="textMuted">{t('emptySlot')}</AppText>
      </Column>
      {actions}
    </Row>
  );
}

interface PlanDayCardProps<Entry extends PlanEntry> {
  date: CalendarDate;
  /** Entries of other dates are ignored. */
  entries: readonly Entry[];
  targetKcal?: number | null;
  onOpen?: (entry: Entry) => void;
  /** `entry` is undefined for an empty slot. */
  renderActions?: (slot: PlanSlot, entry: Entry | undefined) => ReactNode;
}

/** The meals of one planned day. It reads no account and no query. */
export function PlanDayCard<Entry extends PlanEntry>(props: PlanDayCardProps<Entry>): ReactNode {
  const { date, entries, targetKcal, onOpen, renderActions } = props;
  const { t } = useTranslation(['mealPlans', 'recipes']);
  const { formatDate, formatNumber, formatTotal } = useFormatters();
  const dayEntries = entries.filter((entry) => entry.date === date);
  const total = {
    amount: dayEntries.reduce((sum, { kcal }) => sum + kcal.amount, 0),
    isComplete: dayEntries.every(({ kcal }) => kcal.isComplete),
  };
  const kcalText = formatTotal(total, 'kcal');
  const hasPortions = dayEntries.every(({ portion }) => portion !== undefined);

  function renderSlot(slot: PlanSlot): ReactNode {
    const entry = dayEntries.find((dayEntry) => dayEntry.slot === slot);
    if (!entry && toMealSlot(slot) === 'snack') return null;

    const slotName = t(`slots.${slot}`);
    const actions = renderActions?.(slot, entry);
    if (!entry) {
      return <EmptySlotRow key={slot} slotName={slotName} actions={actions} />;
    }
    return (
      <RecipeRow
        key={slot}
        entry={entry}
        caption={slotName}
        actions={actions}
        onPress={onOpen && (() => onOpen(entry))}
      >
        {entry.exclusion && (
          <AppText variant="captionStrong" color="critical">
            {t(`recipes:exclusions.${entry.exclusion}`)}
          </AppText>
        )}
        {entry.isLogged && (
          <Row gap="xs">
            <Icon source={Check} color="accent" size={15} />
            <AppText variant="captionStrong" color="accent">
              {t('logged')}
            </AppText>
          </Row>
        )}
      </RecipeRow>
    );
  }

  return (
    <Section
      title={formatDate(date, 'full')}
      trailing={
        hasPortions && (
          <AppText variant="caption" color="textMuted">
            {targetKcal
              ? t('kcalOfTarget', { kcal: kcalText, target: formatNumber(targetKcal) })
              : kcalText}
          </AppText>
        )
      }
    >
      <ListCard>{PLAN_SLOTS.map(renderSlot)}</ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  emptySlot: { rowGap: 0, paddingRight: SPACING.xs },
  emptySlotTexts: { padding: SPACING.md },
});
