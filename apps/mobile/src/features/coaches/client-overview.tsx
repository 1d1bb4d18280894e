import { GRANTS } from '@photo-calorie/api-contract';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { Icon } from '../../components/icon.tsx';
import { Row } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Screen } from '../../components/screen.tsx';
import { Section } from '../../components/section.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { SPACING } from '../../theme/theme.ts';
import type { ClientViewProps } from './client-gate.tsx';
import { useRemoveClientMutation } from './client-queries.ts';
import { ClientWeightChart } from './client-weight.tsx';
import { EndLinkButton } from './end-link-button.tsx';
import { GRANT_ICONS } from './grant-icons.ts';

export function ClientOverview({ client, refreshControl }: ClientViewProps): ReactNode {
  const { id: clientId, displayName: name, grants } = client;
  const { t } = useTranslation('coaches');
  const navigation = useNavigation<ScreenProps<'Client'>['navigation']>();
  const removeMutation = useRemoveClientMutation();
  const lockedGrants = GRANTS.filter((grant) => !grants.includes(grant));

  async function removeClient(): Promise<void> {
    await removeMutation.mutateAsync(clientId);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen refreshControl={refreshControl}>
      {grants.length > 0 && (
        <Section title={t('client.shared')}>
          <ListCard>
            {grants.map((grant) => (
              <ListRow
                key={grant}
                icon={GRANT_ICONS[grant]}
                title={t(`grants.${grant}.title`)}
                onPress={() => navigation.navigate('ClientCategory', { clientId, grant })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {/* Below the categories, so that they do not move when the chart has loaded. */}
      {grants.includes('weight') && (
        <Section title={t('client.lastMonth')}>
          <ClientWeightChart client={client} period="month" />
        </Section>
      )}
      {lockedGrants.length > 0 && (
        <Section title={t('client.notShared')} description={t('client.notSharedHint', { name })}>
          <ListCard>
            {lockedGrants.map((grant) => (
              <LockedRow key={grant} title={t(`grants.${grant}.title`)} />
            ))}
          </ListCard>
        </Section>
      )}
      <EndLinkButton
        label={t('client.remove')}
        title={t('client.removeTitle', { name })}
        message={t('client.removeMessage')}
        endLink={removeClient}
        isLoading={removeMutation.isPending}
      />
    </Screen>
  );
}

function LockedRow({ title }: { title: string }): ReactNode {
  const { t } = useTranslation('coaches');
  return (
    <Row
      accessible
      aria-label={`${title}: ${t('client.locked')}`}
      gap="md"
      style={styles.lockedRow}
    >
      <Icon source={Lock} color="textMuted" />
      <AppText color="textMuted">{title}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  lockedRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
