import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Notice } from '../../components/notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { Section } from '../../components/section.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';

const SOURCE_URLS = {
  bls: 'https://doi.org/10.25826/Data20251217-134202-0',
  swiss: 'https://naehrwertdaten.ch',
  usda: 'https://fdc.nal.usda.gov',
  mifflin: 'https://doi.org/10.1093/ajcn/51.2.241',
  allergens: 'https://eur-lex.europa.eu/eli/reg/2011/1169/oj',
  lactose: 'https://www.efsa.europa.eu/en/efsajournal/pub/1777',
  histamine: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8511827',
  vitaminK: 'https://pubmed.ncbi.nlm.nih.gov/15231565',
  liquorice: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6836258',
};

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation(['sources', 'consents']);
  const showErrorToast = useErrorToast();

  const renderSources = (names: (keyof typeof SOURCE_URLS)[]): ReactNode => (
    <ListCard>
      {names.map((name) => (
        <ListRow
          key={name}
          title={t(`${name}.title`)}
          subtitle={t(`${name}.credit`)}
          onPress={() => void Linking.openURL(SOURCE_URLS[name]).catch(showErrorToast)}
        />
      ))}
    </ListCard>
  );

  return (
    <Screen>
      <Section title={t('targetTitle')} description={t('targetDescription')}>
        {renderSources(['mifflin'])}
      </Section>
      <Section title={t('nutrientsTitle')} description={t('nutrientsDescription')}>
        {renderSources(['bls', 'swiss', 'usda'])}
      </Section>
      <Section title={t('checksTitle')} description={t('checksDescription')}>
        {renderSources(['allergens', 'lactose', 'histamine', 'vitaminK', 'liquorice'])}
      </Section>
      <Section title={t('recipesTitle')}>
        <Notice message={t('recipesDescription')} />
      </Section>
      <Notice title={t('consents:disclaimer.title')} message={t('consents:disclaimer.text')} />
    </Screen>
  );
}
