import { type Language, matchesSearchText } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { OptionRow } from '../../components/list-row.tsx';
import { ListScreen } from '../../components/screen.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { useAccount, useUpdateAccountMutation } from './account-queries.ts';
import {
  isSupportedTimeZone,
  listCountryOptions,
  listTimeZoneOptions,
  type RegionOption,
} from './regions.ts';

interface RegionScreenProps {
  field: 'country' | 'timeZone';
  listOptions: (language: Language, preferredValues: string[]) => RegionOption[];
}

/** A searchable list that starts with the current value and the device's. */
function RegionScreen({ field, listOptions }: RegionScreenProps): ReactNode {
  const { t } = useTranslation('settings');
  const { language } = useFormatters();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const selectedValue = useAccount()[field];
  const preferredValues = [selectedValue, useServices().getDeviceLocale()[field]];
  const updateMutation = useUpdateAccountMutation();
  const [options] = useState(() => listOptions(language, preferredValues));
  const [query, setQuery] = useState('');

  const searchText = useDeferredValue(query);
  const isPreferred = ({ value }: RegionOption): boolean => preferredValues.includes(value);
  const visibleOptions = [
    ...options.filter(isPreferred),
    ...options.filter((option) => !isPreferred(option)),
  ].filter(({ label, keywords }) => matchesSearchText([label, ...keywords].join(' '), searchText));
  const checkedValue = updateMutation.isPending ? updateMutation.variables[field] : selectedValue;

  function selectValue(value: string): void {
    if (field === 'timeZone' && !isSupportedTimeZone(value)) {
      toast.error(t('unsupportedTimeZone'));
      return;
    }
    updateMutation.mutate(
      { [field]: value },
      { onSuccess: () => navigation.goBack(), onError: showErrorToast },
    );
  }

  return (
    <ListScreen
      data={visibleOptions}
      keyExtractor={({ value }) => value}
      ListHeaderComponent={
        <TextField
          label={t('search')}
          placeholder={t(`searchPlaceholders.${field}`)}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      }
      ListEmptyComponent={<AppText color="textMuted">{t('noMatches')}</AppText>}
      renderItem={({ item: { value, label, detail } }) => (
        <ListCard>
          <OptionRow
            role="radio"
            title={label}
            subtitle={detail}
            isSelected={value === checkedValue}
            onPress={() => selectValue(value)}
          />
        </ListCard>
      )}
    />
  );
}

export function CountryScreen(): ReactNode {
  return <RegionScreen field="country" listOptions={listCountryOptions} />;
}

export function TimeZoneScreen(): ReactNode {
  return <RegionScreen field="timeZone" listOptions={listTimeZoneOptions} />;
}
