import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Column } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { AccountOptionsButton } from '../account-data/account-options-button.tsx';
import { SourcesButton } from '../settings/sources-button.tsx';
import { useConsentsMutation } from './consent-mutations.ts';
import { ConsentSwitches } from './consent-switches.tsx';

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation('consents');
  const consentsMutation = useConsentsMutation();
  const [consents, setConsents] = useState({ health: false, coachSharing: false });

  return (
    <Screen
      isHeaderless
      footer={
        <>
          <ErrorNotice error={consentsMutation.error} />
          <Button
            label={t('continue')}
            onPress={() => consentsMutation.mutate(consents)}
            isDisabled={!consents.health}
            isLoading={consentsMutation.isPending}
          />
          {!consents.health && (
            <Button
              variant="text"
              label={t('quickScansOnly')}
              onPress={() => consentsMutation.mutate(consents)}
            />
          )}
        </>
      }
    >
      <Column gap="sm">
        <AppText variant="title" role="heading">
          {t('title')}
        </AppText>
        <AppText color="textMuted">{t('introduction')}</AppText>
      </Column>
      <ConsentSwitches
        consents={consents}
        isDisabled={consentsMutation.isPending}
        onChange={(kind, isGranted) => setConsents({ ...consents, [kind]: isGranted })}
      />
      <Column>
        <SourcesButton />
        <AccountOptionsButton />
      </Column>
    </Screen>
  );
}
