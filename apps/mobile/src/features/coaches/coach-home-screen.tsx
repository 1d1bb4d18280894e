import { type Client, GRANTS } from '@photo-calorie/api-contract';
import { type Language, matchesSearchText } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { ListScreen } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import { TabHeader } from '../../components/tab-header.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SPACING } from '../../theme/theme.ts';
import { CLIENTS_QUERY_KEY, useClientsQuery } from './client-queries.ts';
import { NameGate } from './name-gate.tsx';
import { RedeemInviteSheet } from './redeem-invite-sheet.tsx';
import { StaleNotice } from './stale-notice.tsx';
import { useRefreshControl } from './use-refresh-control.tsx';

const MIN_SEARCHABLE_CLIENT_COUNT = 6;

/** Sorts by name, with the clients who share nothing at the end. */
function searchClients(
  clients: readonly Client[],
  searchText: string,
  language: Language,
): Client[] {
  const matchingClients = clients
    .filter(({ displayName }) => matchesSearchText(displayName, searchText))
    .sort((left, right) => left.displayName.localeCompare(right.displayName, language));
  return [
    ...matchingClients.filter(({ grants }) => grants.length > 0),
    ...matchingClients.filter(({ grants }) => grants.length === 0),
  ];
}

function ClientRow({ client, onPress }: { client: Client; onPress: () => void }): ReactNode {
  const { t } = useTranslation('coaches');
  const { grants } = client;

  function describeGrants(): string {
    if (grants.length === 0) return t('home.nothingShared');
    if (grants.length === GRANTS.length) return t('home.everythingShared');
    return grants.map((grant) => t(`grants.${grant}.title`)).join(', ');
  }

  return (
    <ListCard>
      <ListRow
        icon={grants.length > 0 ? UserRound : Lock}
        title={client.displayName || t('unnamed')}
        subtitle={describeGrants()}
        onPress={onPress}
      />
    </ListCard>
  );
}

export function CoachHomeScreen(): ReactNode {
  const { t } = useTranslation('coaches');
  const navigation = useNavigation();
  const { language } = useFormatters();
  const query = useClientsQuery();
  const refreshControl = useRefreshControl(CLIENTS_QUERY_KEY);
  const [searchText, setSearchText] = useState('');
  const [isRedeeming, setIsRedeeming] = useState(false);
  const clients = query.data ?? [];

  function openClient({ id }: Client): void {
    setIsRedeeming(false);
    navigation.navigate('Client', { clientId: id });
  }

  const emptyView =
    clients.length === 0 ? (
      <StateView icon={UsersRound} title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
    ) : (
      <StateView icon={SearchX} title={t('home.noMatchTitle')} message={t('home.noMatchMessage')} />
    );

  return (
    <>
      <ListScreen
        isHeaderless
        refreshControl={refreshControl}
        data={searchClients(clients, searchText, language)}
        renderItem={({ item }) => <ClientRow client={item} onPress={() => openClient(item)} />}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <TabHeader title={t('home.title')} />
            <StaleNotice query={query} />
            {(clients.length >= MIN_SEARCHABLE_CLIENT_COUNT || searchText !== '') && (
              <TextField
                label={t('home.search')}
                value={searchText}
                onChangeText={setSearchText}
                autoCorrect={false}
                clearButtonMode="while-editing"
                returnKeyType="search"
              />
            )}
          </Column>
        }
        ListEmptyComponent={query.data ? emptyView : <QueryFallback query={query} />}
        footer={
          <NameGate>
            <Button
              icon={UserRoundPlus}
              label={t('redeem.title')}
              onPress={() => setIsRedeeming(true)}
            />
          </NameGate>
        }
      />
      {isRedeeming && (
        <RedeemInviteSheet onRedeemed={openClient} onClose={() => setIsRedeeming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
});
