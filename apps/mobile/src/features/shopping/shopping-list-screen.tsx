import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button, IconButton } from '../../components/button.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { ScreenFrame } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import { RejectedWritesNotice, SyncStatus } from '../../components/sync-status.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import type { OutboxWrite } from '../../services/outbox/outbox-store.ts';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { MIN_TOUCH_SIZE } from '../../theme/theme.ts';
import { AddItemsForm } from './add-items-form.tsx';
import { ShareListButton } from './share-list-button.tsx';
import { shoppingCollection } from './shopping-collection.ts';
import { ShoppingEntrySheet } from './shopping-entry-sheet.tsx';
import { type ListEntry, useShoppingList } from './shopping-queries.ts';
import { ShoppingSections } from './shopping-sections.tsx';
import { useGroceryUrls } from './use-grocery-urls.ts';
import { useShoppingActions } from './use-shopping-actions.ts';

interface ListSummaryProps {
  uncheckedCount: number;
  pendingWrite: OutboxWrite | undefined;
  rejectedWrites: readonly OutboxWrite[];
  isPartial: boolean;
  onDeliver: (() => void) | undefined;
}

function ListSummary({
  uncheckedCount,
  pendingWrite,
  rejectedWrites,
  isPartial,
  onDeliver,
}: ListSummaryProps): ReactNode {
  const { t } = useTranslation('shopping');
  return (
    <Column gap="sm">
      {/* The minimum height keeps the rows from moving when the sync status appears. */}
      <Row justify="space-between" wraps style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Column>
          <AppText color="textMuted" aria-live="polite">
            {uncheckedCount > 0 ? t('remaining', { count: uncheckedCount }) : t('allChecked')}
          </AppText>
          <SyncStatus write={pendingWrite} />
        </Column>
        {onDeliver && uncheckedCount > 0 && (
          <Button variant="text" icon={Truck} label={t('delivery.label')} onPress={onDeliver} />
        )}
      </Row>
      <RejectedWritesNotice writes={rejectedWrites} />
      {isPartial && <Notice message={t('partialList')} />}
    </Column>
  );
}

function HeaderButtons({ entries }: { entries: ListEntry[] }): ReactNode {
  const { t } = useTranslation('shopping');
  const { clearList } = useShoppingActions();
  return (
    <Row gap="xs">
      <ShareListButton entries={entries} />
      <IconButton
        icon={Trash}
        label={t('clearAll.label')}
        onPress={() => void clearList(entries)}
      />
    </Row>
  );
}

export function ShoppingListScreen({ navigation }: ScreenProps<'ShoppingList'>): ReactNode {
  const { t } = useTranslation('shopping');
  const { entries, query } = useShoppingList();
  const writes = useOutboxWrites(shoppingCollection);
  const rejectedWrites = writes.filter(({ rejection }) => rejection);
  const groceryUrls = useGroceryUrls();
  const { toggleEntry, removeEntries } = useShoppingActions();
  const [editedEntry, setEditedEntry] = useState<ListEntry | null>(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: entries?.length ? () => <HeaderButtons entries={entries} /> : undefined,
    });
  }, [navigation, entries]);

  return (
    <ScreenFrame footer={<AddItemsForm />}>
      <ShoppingSections
        entries={entries ?? []}
        rejectedWrites={rejectedWrites}
        onToggle={toggleEntry}
        onEdit={setEditedEntry}
        onRemove={removeEntries}
        header={
          <ListSummary
            uncheckedCount={entries?.filter(({ isChecked }) => !isChecked).length ?? 0}
            pendingWrite={writes.find(({ rejection }) => !rejection)}
            rejectedWrites={rejectedWrites}
            isPartial={!query.data && !query.isFetching}
            onDeliver={groceryUrls && (() => navigation.navigate('Delivery'))}
          />
        }
        emptyState={
          entries ? (
            <StateView
              icon={ShoppingBasket}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
      {editedEntry && (
        <ShoppingEntrySheet
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
          onDelete={() => {
            setEditedEntry(null);
            removeEntries([editedEntry]);
          }}
        />
      )}
    </ScreenFrame>
  );
}
