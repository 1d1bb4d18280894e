import {
  type CoachLinks,
  createInviteRoute,
  MAX_COACH_LINK_COUNT,
} from '@photo-calorie/api-contract';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { SwitchRow } from '../../components/list-row.tsx';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useConsentsMutation } from '../consents/consent-mutations.ts';
import {
  COACH_LINKS_QUERY_KEY,
  useCoachLinksQuery,
  useLinkMutation,
} from './coach-link-queries.ts';
import { CoachLinkSection } from './coach-link-section.tsx';
import { InviteCard } from './invite-card.tsx';
import { NameGate } from './name-gate.tsx';
import { StaleNotice } from './stale-notice.tsx';
import { useRefreshControl } from './use-refresh-control.tsx';

function InviteButton({ coachLinks: { links, invites } }: { coachLinks: CoachLinks }): ReactNode {
  const { t } = useTranslation('coaches');
  const { createId } = useServices();
  const inviteMutation = useLinkMutation(createInviteRoute);
  const linkCount = links.length + invites.length;

  if (linkCount >= MAX_COACH_LINK_COUNT) {
    return <Notice message={t('invite.limit', { maxCount: MAX_COACH_LINK_COUNT })} />;
  }
  return (
    <NameGate>
      <ErrorNotice error={inviteMutation.error} />
      <Button
        variant={linkCount === 0 ? 'primary' : 'text'}
        icon={UserRoundPlus}
        label={linkCount === 0 ? t('invite.create') : t('invite.createAnother')}
        onPress={() => inviteMutation.mutate(createId())}
        isLoading={inviteMutation.isPending}
      />
    </NameGate>
  );
}

function Introduction(): ReactNode {
  const { t } = useTranslation('coaches');
  return (
    <StateView
      icon={UsersRound}
      title={t('access.emptyTitle')}
      message={t('access.emptyMessage')}
    />
  );
}

function MissingConsentView(): ReactNode {
  const { t } = useTranslation(['consents', 'errors']);
  const { consents } = useAccount();
  const consentsMutation = useConsentsMutation();

  return (
    <Screen>
      <Introduction />
      <ErrorNotice error={consentsMutation.error} />
      {consents.health ? (
        <ListCard>
          <SwitchRow
            title={t('coachSharing.title')}
            subtitle={t('coachSharing.text')}
            isOn={consentsMutation.isPending}
            isDisabled={consentsMutation.isPending}
            onChange={() => consentsMutation.mutate({ coachSharing: true })}
          />
        </ListCard>
      ) : (
        <Notice message={t('errors:healthConsentRequired')} />
      )}
    </Screen>
  );
}

function CoachLinksView(): ReactNode {
  const { t } = useTranslation('coaches');
  const query = useCoachLinksQuery();
  const refreshControl = useRefreshControl(COACH_LINKS_QUERY_KEY);

  if (!query.data) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { links, invites } = query.data;
  return (
    <Screen refreshControl={refreshControl} footer={<InviteButton coachLinks={query.data} />}>
      <StaleNotice query={query} />
      {links.length + invites.length === 0 && <Introduction />}
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      {links.map((link) => (
        <CoachLinkSection key={link.id} link={link} />
      ))}
      {links.length > 0 && <Notice message={t('access.foodHint')} />}
    </Screen>
  );
}

export function CoachAccessScreen(): ReactNode {
  const { consents } = useAccount();
  return consents.health && consents.coachSharing ? <CoachLinksView /> : <MissingConsentView />;
}
