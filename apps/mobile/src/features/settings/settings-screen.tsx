import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Globe from 'lucide-react-native/icons/globe';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Screen } from '../../components/screen.tsx';
import { Section } from '../../components/section.tsx';
import { TabHeader } from '../../components/tab-header.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { DisplayNameSheet } from '../accounts/display-name-sheet.tsx';
import { getCountryName, getTimeZoneCity } from '../accounts/regions.ts';
import { LegalLinks } from '../app-config/legal-links.tsx';
import { ProfileSummary } from '../profiles/profile-summary.tsx';
import { SubscriptionRow } from '../subscriptions/subscription-row.tsx';
import { SignOutButton } from './sign-out-button.tsx';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'coaches', 'accountData']);
  const { language } = useFormatters();
  const navigation = useNavigation();
  const { role, email, displayName, country, timeZone, consents, profile } = useAccount();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen isHeaderless>
      <TabHeader title={t('title')} subtitle={email ?? undefined} />
      {role === 'member' && (
        <ListCard>
          {!consents.health && (
            <ListRow
              icon={HeartPulse}
              title={t('enableChecks')}
              subtitle={t('enableChecksHint')}
              onPress={() => navigation.navigate('Consents')}
            />
          )}
          <SubscriptionRow />
        </ListCard>
      )}
      {profile && (
        <Section title={t('profile')}>
          <ProfileSummary
            profile={profile}
            onOpenTopic={(topic) => navigation.navigate('EditProfile', { topic })}
          />
          <ListCard>
            <ListRow
              icon={FlaskConical}
              title={t('labs')}
              onPress={() => navigation.navigate('Labs')}
            />
          </ListCard>
        </Section>
      )}
      <Section title={t('account')}>
        <ListCard>
          <ListRow
            icon={IdCard}
            title={t('displayName')}
            value={displayName || t('addDisplayName')}
            onPress={() => setIsEditingName(true)}
          />
          <ListRow
            icon={Globe}
            title={t('country')}
            value={getCountryName(country, language)}
            onPress={() => navigation.navigate('Country')}
          />
          <ListRow
            icon={Clock}
            title={t('timeZone')}
            value={getTimeZoneCity(timeZone)}
            onPress={() => navigation.navigate('TimeZone')}
          />
        </ListCard>
      </Section>
      <Section title={t('privacy')}>
        <ListCard>
          {role === 'member' && (
            <ListRow
              icon={ShieldCheck}
              title={t('consents')}
              onPress={() => navigation.navigate('Consents')}
            />
          )}
          {consents.health && (
            <ListRow
              icon={UsersRound}
              title={t('coaches:access.title')}
              onPress={() => navigation.navigate('CoachAccess')}
            />
          )}
          <ListRow
            icon={FolderLock}
            title={t('accountData:settingsRow')}
            onPress={() => navigation.navigate('AccountData')}
          />
          <ListRow
            icon={BookOpen}
            title={t('sources')}
            onPress={() => navigation.navigate('Sources')}
          />
        </ListCard>
        <LegalLinks />
      </Section>
      <SignOutButton />
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
