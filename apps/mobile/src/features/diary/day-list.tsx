import type { DiaryEntry } from '@photo-calorie/api-contract';
import { MEAL_SLOTS, sumBurnedKcal, sumEatenNutrients, sumWaterMl } from '@photo-calorie/domain';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { IconButton } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { type Formatters, useFormatters } from '../../i18n/use-formatters.ts';
import { SPACING } from '../../theme/theme.ts';

const ENTRY_GROUPS = [...MEAL_SLOTS, 'water', 'exercise', 'weight'] as const;

export type EntryGroup = (typeof ENTRY_GROUPS)[number];

function getEntryGroup(entry: DiaryEntry): EntryGroup {
  return 'slot' in entry ? entry.slot : entry.type;
}

function formatGroupTotal(
  group: EntryGroup,
  entries: readonly DiaryEntry[],
  { formatAmount, formatTotal }: Formatters,
): string | null {
  if (entries.length === 0 || group === 'weight') return null;
  if (group === 'water') return formatAmount(sumWaterMl(entries), 'ml');
  if (group === 'exercise') {
    const burnedKcal = sumBurnedKcal(entries);
    return burnedKcal > 0 ? formatAmount(burnedKcal, 'kcal') : null;
  }
  return formatTotal(sumEatenNutrients(entries).kcal, 'kcal');
}

interface DayListProps {
  entries: readonly DiaryEntry[];
  /** Returns an `EntryRow`. */
  renderEntry: (entry: DiaryEntry) => ReactNode;
  /** Without it the list is read-only and leaves out empty groups. */
  onAdd?: (group: EntryGroup) => void;
  renderEmptyGroup?: (group: EntryGroup) => ReactNode;
}

/** A day's entries by slot and type. It reads no account and no query. */
export function DayList({
  entries,
  renderEntry,
  onAdd,
  renderEmptyGroup,
}: DayListProps): ReactNode {
  const { t } = useTranslation('diary');
  const formatters = useFormatters();

  function renderGroup(group: EntryGroup): ReactNode {
    const groupEntries = entries.filter((entry) => getEntryGroup(entry) === group);
    if (groupEntries.length === 0 && !onAdd) return null;
    return (
      <ListCard key={group}>
        <Row style={styles.header}>
          <Row accessible role="heading" fills wraps align="baseline" style={styles.title}>
            <AppText variant="heading">{t(`groups.${group}`)}</AppText>
            <AppText variant="caption" color="textMuted">
              {formatGroupTotal(group, groupEntries, formatters)}
            </AppText>
          </Row>
          {onAdd && (
            <IconButton icon={Plus} label={t(`add.${group}`)} onPress={() => onAdd(group)} />
          )}
        </Row>
        {groupEntries.map((entry) => (
          <Fragment key={entry.id}>{renderEntry(entry)}</Fragment>
        ))}
        {groupEntries.length === 0 && renderEmptyGroup?.(group)}
      </ListCard>
    );
  }

  return <Column gap="md">{ENTRY_GROUPS.map(renderGroup)}</Column>;
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  title: { paddingVertical: SPACING.md, rowGap: 0 },
});
