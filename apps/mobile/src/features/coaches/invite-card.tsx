import { type Invite, revokeCoachLinkRoute } from '@photo-calorie/api-contract';
import ShareIcon from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useLinkMutation } from './coach-link-queries.ts';
import { EndLinkButton } from './end-link-button.tsx';

export function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation('coaches');
  const showErrorToast = useErrorToast();
  const revokeMutation = useLinkMutation(revokeCoachLinkRoute);
  const time = useFormatters().formatDateTime(invite.expiresAt);

  function shareCode(): void {
    Share.share({ message: t('invite.message', { code: invite.code, time }) }).catch(
      showErrorToast,
    );
  }

  return (
    <Card>
      <Column gap="xs" align="center">
        <AppText variant="captionStrong" color="textMuted" role="heading">
          {t('invite.title')}
        </AppText>
        <AppText
          variant="title"
          color="accent"
          selectable
          isCentered
          maxFontSizeMultiplier={1.15}
          style={styles.code}
        >
          {invite.code}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('invite.validity', { time })}
        </AppText>
      </Column>
      <AppText color="textMuted" isCentered>
        {t('invite.nextStep')}
      </AppText>
      <Column>
        <Button icon={ShareIcon} label={t('invite.share')} onPress={shareCode} />
        <EndLinkButton
          label={t('invite.withdraw')}
          title={t('invite.withdrawTitle')}
          message={t('invite.withdrawMessage')}
          endLink={() => revokeMutation.mutateAsync(invite.id)}
          isLoading={revokeMutation.isPending}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
