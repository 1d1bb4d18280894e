import { getClientConditionsRoute } from '@photo-calorie/api-contract';
import { type HealthProfile, isAllergen } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { Section } from '../../components/section.tsx';
import type { ClientViewProps } from './client-gate.tsx';
import { useClientDataQuery } from './client-queries.ts';
import { EmptyCategoryView } from './empty-category-view.tsx';
import { StaleNotice } from './stale-notice.tsx';

const TOPICS = ['allergens', 'conditions', 'medications'] as const;

function ConditionList({ profile }: { profile: HealthProfile | null }): ReactNode {
  const { t } = useTranslation(['coaches', 'profiles', 'checks']);
  if (!profile) {
    return <EmptyCategoryView grant="profileConditions" message={t('client.noProfile')} />;
  }

  const namesByTopic = {
    allergens: profile.allergens.map((text) =>
      isAllergen(text) ? t(`checks:allergens.${text}`) : text,
    ),
    conditions: profile.conditions.map((condition) => t(`profiles:conditions.${condition}`)),
    medications: profile.medications.map((medication) =>
      t(`profiles:medications.${medication}.title`),
    ),
  };
  return (
    <>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`client.${topic}`)}>
          <ListCard>
            {namesByTopic[topic].map((name) => (
              <ListRow key={name} title={name} />
            ))}
            {namesByTopic[topic].length === 0 && <ListRow title={t('client.noneStated')} />}
          </ListCard>
        </Section>
      ))}
      <Notice message={t('client.selfReported')} />
    </>
  );
}

export function ClientConditions({ client, refreshControl }: ClientViewProps): ReactNode {
  const query = useClientDataQuery(client, getClientConditionsRoute, {
    params: { clientId: client.id },
  });
  return (
    <Screen refreshControl={refreshControl}>
      <StaleNotice query={query} />
      {query.data ? (
        <ConditionList profile={query.data.profile} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
