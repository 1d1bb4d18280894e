import {
  type CoachLink,
  type Grant,
  GRANTS,
  revokeCoachLinkRoute,
} from '@photo-calorie/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { SwitchRow } from '../../components/list-row.tsx';
import { useServices } from '../../services/services.ts';
import { SPACING } from '../../theme/theme.ts';
import { useGrantMutation, useLinkMutation } from './coach-link-queries.ts';
import { EndLinkButton } from './end-link-button.tsx';
import { GRANT_ICONS } from './grant-icons.ts';

function GrantSwitch({ link, grant }: { link: CoachLink; grant: Grant }): ReactNode {
  const { t } = useTranslation('coaches');
  const { getTime } = useServices();
  const mutation = useGrantMutation(link.id, grant);
  const state = mutation.isPending ? mutation.variables : link.grantStates[grant];

  function setGrant(isGranted: boolean): void {
    // The time outranks a request that is still under way but that this screen does not know of.
    const version = Math.max(getTime().getTime(), (state?.version ?? 0) + 1);
    mutation.mutate({ isGranted, version });
  }

  return (
    <SwitchRow
      icon={GRANT_ICONS[grant]}
      title={t(`grants.${grant}.title`)}
      subtitle={t(`grants.${grant}.scope`)}
      isOn={state?.isGranted ?? false}
      onChange={setGrant}
    />
  );
}

export function CoachLinkSection({ link }: { link: CoachLink }): ReactNode {
  const { t } = useTranslation('coaches');
  const revokeMutation = useLinkMutation(revokeCoachLinkRoute);
  const name = link.coach.displayName || t('unnamed');

  return (
    <ListCard>
      <Column style={styles.header}>
        <AppText variant="heading" role="heading">
          {name}
        </AppText>
        <AppText>{link.coach.email ?? t('access.noEmail')}</AppText>
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {t('access.readOnly')}
        </AppText>
      </Column>
      {GRANTS.map((grant) => (
        <GrantSwitch key={grant} link={link} grant={grant} />
      ))}
      <EndLinkButton
        label={t('access.revoke')}
        title={t('access.revokeTitle', { name })}
        message={t('access.revokeMessage')}
        endLink={() => revokeMutation.mutateAsync(link.id)}
        isLoading={revokeMutation.isPending}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg },
  hint: { marginTop: SPACING.xs },
});
