import { groupUncheckedEntries } from '@photo-calorie/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Row } from '../../components/layout.tsx';
import type { OutboxWrite } from '../../services/outbox/outbox-store.ts';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';
import type { ListEntry } from './shopping-queries.ts';
import { ShoppingRow } from './shopping-row.tsx';

const CHECKED_SECTION_KEY = 'checked';
/** Fills a tall phone's screen; each section's header and footer count too. */
const INITIAL_CELL_COUNT = 20;

interface ShoppingSectionsProps {
  entries: ListEntry[];
  rejectedWrites: OutboxWrite[];
  header: ReactElement;
  emptyState: ReactElement;
  onToggle: (entry: ListEntry) => void;
  onEdit: (entry: ListEntry) => void;
  onRemove: (entries: ListEntry[]) => void;
}

/** The entries by aisle, with the checked ones at the end. */
export function ShoppingSections({
  entries,
  rejectedWrites,
  header,
  emptyState,
  onToggle,
  onEdit,
  onRemove,
}: ShoppingSectionsProps): ReactNode {
  const { t } = useTranslation(['shopping', 'common']);
  const colors = useColors();
  const hasEntries = entries.length > 0;
  const checkedEntries = entries.filter(({ isChecked }) => isChecked);
  const sections = [
    ...groupUncheckedEntries(entries).map((group) => ({
      key: group.aisle,
      title: t(`aisles.${group.aisle}`),
      data: group.entries,
    })),
    { key: CHECKED_SECTION_KEY, title: t('checked'), data: checkedEntries },
  ].filter(({ data }) => data.length > 0);

  function renderEntry(entry: ListEntry, index: number, entryCount: number): ReactElement {
    const isRejected = rejectedWrites.some((write) =>
      entry.lines.some(({ id }) => id === write.id),
    );
    return (
      <View
        style={[
          { backgroundColor: colors.surface },
          index === 0 && styles.firstRow,
          index === entryCount - 1 && styles.lastRow,
        ]}
      >
        {index > 0 && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
        <ShoppingRow entry={entry} onToggle={onToggle} onEdit={onEdit} />
        {isRejected && (
          <AppText variant="captionStrong" color="critical" style={styles.rejection}>
            {t('common:sync.rejected')}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <SectionList
      sections={sections}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={hasEntries ? header : null}
      ListFooterComponent={
        hasEntries ? (
          <AppText variant="caption" color="textMuted" style={styles.hint}>
            {t('levelHint')}
          </AppText>
        ) : null
      }
      renderItem={({ item, index, section }) => renderEntry(item, index, section.data.length)}
      renderSectionHeader={({ section }) => (
        <Row justify="space-between" wraps style={styles.sectionHeader}>
          <AppText variant="heading" role="heading">
            {section.title}
          </AppText>
          {section.key === CHECKED_SECTION_KEY && (
            <Button
              variant="text"
              label={t('clearChecked')}
              onPress={() => onRemove(checkedEntries)}
            />
          )}
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: 0 },
  sectionHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  firstRow: { borderTopLeftRadius: RADIUS.surface, borderTopRightRadius: RADIUS.surface },
  lastRow: { borderBottomLeftRadius: RADIUS.surface, borderBottomRightRadius: RADIUS.surface },
  separator: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.lg },
  rejection: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  hint: { marginTop: SPACING.lg },
});
