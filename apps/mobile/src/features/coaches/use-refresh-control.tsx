import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { type ReactElement, useCallback, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSession } from '../../services/session/session.ts';
import { useColors } from '../../theme/theme.ts';

export type RefreshControlElement = ReactElement<RefreshControlProps>;

/** Refetches the queries below `queryKey` when the screen gains focus and when the user pulls. */
export function useRefreshControl(queryKey: QueryKey): RefreshControlElement {
  const { queryClient } = useSession();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => void queryClient.invalidateQueries({ queryKey }), [queryClient, queryKey]),
  );

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.invalidateQueries({ queryKey });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshQueries()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
