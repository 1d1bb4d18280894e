import type { DiaryEntry } from '@photo-calorie/api-contract';
import { sumBurnedKcal, sumEatenNutrients, sumWaterMl } from '@photo-calorie/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { IconButton } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { type Formatters, useFormatters } from '../../i18n/use-formatters.ts';
import { SPACING } from '../../theme/theme.ts';
import { ENTRY_GROUPS, type EntryGroup, getEntryGroup } from './entry-groups.ts';

// Each glass is an entry, and a day's glasses would push exercise and weight far down.
const MAX_WATER_ROW_COUNT = 3;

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

interface GroupHeaderProps {
  group: EntryGroup;
  entries: readonly DiaryEntry[];
  onAdd?: (group: EntryGroup) => void;
}

function GroupHeader({ group, entries, onAdd }: GroupHeaderProps): ReactNode {
  const { t } = useTranslation('diary');
  const formatters = useFormatters();
  const title = (
    <Row accessible role="heading" fills wraps align="baseline" style={styles.title}>
      <AppText variant="heading">{t(`groups.${group}`)}</AppText>
      <AppText variant="caption" color="textMuted">
        {formatGroupTotal(group, entries, formatters)}
      </AppText>
    </Row>
  );
  if (!onAdd) return <Row style={styles.header}>{title}</Row>;

  // The whole row takes a tap; screen readers reach the heading and the button separately.
  return (
    <Touchable role="none" accessible={false} onPress={() => onAdd(group)} style={styles.header}>
      {title}
      <IconButton icon={Plus} label={t(`add.${group}`)} onPress={() => onAdd(group)} />
    </Touchable>
  );
}

interface DisclosureRowProps {
  entryCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

function DisclosureRow({ entryCount, isExpanded, onChange }: DisclosureRowProps): ReactNode {
  const { t } = useTranslation('diary');
  return (
    <Touchable role="button" aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)}>
      <Row justify="space-between" style={styles.disclosure}>
        <AppText>{t('entryCount', { count: entryCount })}</AppText>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} color="accent" />
      </Row>
    </Touchable>
  );
}

interface DayListProps {
  entries: readonly DiaryEntry[];
  /** Returns an `EntryRow`. */
  renderEntry: (entry: DiaryEntry) => ReactNode;
  /** These entries stay visible in a collapsed group, because their rows show a status. */
  unsyncedIds?: readonly string[];
  /** Without it the list is read-only and leaves out empty groups. */
  onAdd?: (group: EntryGroup) => void;
  renderEmptyGroup?: (group: EntryGroup) => ReactNode;
}

function GroupCard(props: DayListProps & { group: EntryGroup }): ReactNode {
  const { group, entries, renderEntry, unsyncedIds = [], onAdd, renderEmptyGroup } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0 && !onAdd) return null;

  const isCollapsible = group === 'water' && entries.length > MAX_WATER_ROW_COUNT;
  const shownEntries =
    isCollapsible && !isExpanded ? entries.filter(({ id }) => unsyncedIds.includes(id)) : entries;

  return (
    <ListCard>
      <Column>
        <GroupHeader group={group} entries={entries} onAdd={onAdd} />
        {entries.length === 0 && renderEmptyGroup?.(group)}
      </Column>
      {isCollapsible && (
        <DisclosureRow
          entryCount={entries.length}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      {shownEntries.map((entry) => (
        <Fragment key={entry.id}>{renderEntry(entry)}</Fragment>
      ))}
    </ListCard>
  );
}

/** A day's entries by slot and type. It reads no account and no query. */
export function DayList({ entries, ...groupProps }: DayListProps): ReactNode {
  return (
    <Column gap="md">
      {ENTRY_GROUPS.map((group) => (
        <GroupCard
          key={group}
          group={group}
          entries={entries.filter((entry) => getEntryGroup(entry) === group)}
          {...groupProps}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { paddingVertical: SPACING.md, rowGap: 0 },
  disclosure: {
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg + SPACING.xs,
  },
});
