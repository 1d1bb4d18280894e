import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncStatus } from '../../components/sync-status.tsx';
import type { SyncedCollection } from '../../services/outbox/synced-collection.ts';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { SPACING } from '../../theme/theme.ts';

interface RowSyncStatusProps {
  collection: SyncedCollection;
  id: string;
}

/** Goes directly below the `ListRow` of the record with that id. */
export function RowSyncStatus({ collection, id }: RowSyncStatusProps): ReactNode {
  const recordWrite = useOutboxWrites(collection).find((write) => write.id === id);
  if (!recordWrite) return null;
  return (
    <View style={styles.status}>
      <SyncStatus write={recordWrite} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, marginTop: -SPACING.xs },
});
