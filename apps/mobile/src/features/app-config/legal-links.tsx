import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Row } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useAppConfig } from './use-app-config.ts';

const LEGAL_PAGES = ['privacy', 'terms', 'imprint'] as const;

/** Shows nothing while the API, which knows the operator's URLs, is unreachable. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation('settings');
  const showErrorToast = useErrorToast();
  const legalUrls = useAppConfig()?.legalUrls;
  if (!legalUrls) return null;

  return (
    <Row justify="center" gap="lg" wraps style={{ rowGap: 0 }}>
      {LEGAL_PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => void Linking.openURL(legalUrls[page]).catch(showErrorToast)}
          style={{ justifyContent: 'center' }}
        >
          <AppText variant="caption" color="accent" style={{ textDecorationLine: 'underline' }}>
            {t(`legal.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}
