import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionScreen } from '../../components/action-screen.tsx';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { AccountOptionsButton } from '../account-data/account-options-button.tsx';
import { LegalLinks } from '../app-config/legal-links.tsx';
import { SourcesButton } from '../settings/sources-button.tsx';
import { useConsentsMutation } from './consent-mutations.ts';
import { ConsentSwitches } from './consent-switches.tsx';

const ASSURANCES = [
  { name: 'location', icon: ShieldCheck },
  { name: 'photos', icon: ImageOff },
  { name: 'withdrawal', icon: Undo2 },
] as const;

function ConsentHeader(): ReactNode {
  const { t } = useTranslation('consents');
  return (
    <Column gap="sm">
      <Row justify="space-between" align="flex-start">
        <AppText variant="title" role="heading">
          {t('title')}
        </AppText>
        <AccountOptionsButton />
      </Row>
      {ASSURANCES.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Icon source={icon} color="accent" size={20} />
          <AppText color="textMuted">{t(`assurances.${name}`)}</AppText>
        </Row>
      ))}
    </Column>
  );
}

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation('consents');
  const consentsMutation = useConsentsMutation();
  const [consents, setConsents] = useState({ health: false, coachSharing: false });
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function submitConsents(): void {
    setWasSubmitted(true);
    if (consents.health) consentsMutation.mutate(consents);
  }

  return (
    <ActionScreen
      isHeaderless
      footer={
        <>
          <ErrorNotice error={consentsMutation.error} />
          {wasSubmitted && !consents.health && (
            <AppText variant="caption" color="critical" role="alert" aria-live="polite" isCentered>
              {t('healthConsentMissing')}
            </AppText>
          )}
          <Button
            label={t('continue')}
            onPress={submitConsents}
            isLoading={consents.health && consentsMutation.isPending}
          />
        </>
      }
      belowFooter={
        !consents.health && (
          <Button
            variant="text"
            label={t('quickScansOnly')}
            onPress={() => consentsMutation.mutate(consents)}
            isLoading={consentsMutation.isPending}
          />
        )
      }
    >
      <ConsentHeader />
      <ConsentSwitches
        consents={consents}
        isDisabled={consentsMutation.isPending}
        onChange={(kind, isGranted) => setConsents({ ...consents, [kind]: isGranted })}
      />
      <Column>
        <SourcesButton />
        <LegalLinks />
      </Column>
    </ActionScreen>
  );
}
