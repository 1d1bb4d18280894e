import type { Client, Grant } from '@photo-calorie/api-contract';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { CLIENTS_QUERY_KEY, useClientsQuery } from './client-queries.ts';
import { type RefreshControlElement, useRefreshControl } from './use-refresh-control.tsx';

export interface ClientViewProps {
  client: Client;
  refreshControl: RefreshControlElement;
}

interface ClientGateProps {
  clientId: string;
  /** Without it, an active link is enough. */
  grant?: Grant;
  renderView: (props: ClientViewProps) => ReactNode;
}

/** Mounts the view, and with it its data, only while the client list confirms the access. */
export function ClientGate({ clientId, grant, renderView }: ClientGateProps): ReactNode {
  const { t } = useTranslation('coaches');
  const navigation = useNavigation<ScreenProps<'Client'>['navigation']>();
  const query = useClientsQuery();
  const refreshControl = useRefreshControl(CLIENTS_QUERY_KEY);
  const client = query.data?.find(({ id }) => id === clientId);
  const name = client ? client.displayName || t('unnamed') : t('client.title');

  useLayoutEffect(() => navigation.setOptions({ title: name }), [navigation, name]);

  if (client && (!grant || client.grants.includes(grant))) {
    return renderView({ client: { ...client, displayName: name }, refreshControl });
  }
  return (
    <Screen refreshControl={refreshControl}>
      {!query.data && <QueryFallback query={query} />}
      {query.data && !client && (
        <StateView
          icon={Lock}
          title={t('client.noAccessTitle')}
          message={t('client.noAccessMessage')}
        >
          <Button
            variant="secondary"
            label={t('client.showClients')}
            onPress={() => navigation.popToTop()}
          />
        </StateView>
      )}
      {client && (
        <StateView
          icon={Lock}
          title={t('client.locked')}
          message={t('client.lockedMessage', { name })}
        />
      )}
    </Screen>
  );
}
