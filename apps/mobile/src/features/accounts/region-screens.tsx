import { matchesSearchText } from '@photo-calorie/domain';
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
  listOptions: () => RegionOption[];
}

/** A searchable list that starts with the current value and the device's. */
function RegionScreen({ field, listOptions }: RegionScreenProps): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const selectedValue = useAccount()[field];
  const deviceValue = useServices().getDeviceLocale()[field];
  const updateMutation = useUpdateAccountMutation();
  const [options] = useState(listOptions);
  const [query, setQuery] = useState('');

  const searchText = useDeferredValue(query);
  const isPreferred = ({ value }: RegionOption): boolean =>
    value === selectedValue || value === deviceValue;
  const visibleOptions = [
    ...options.filter(isPreferred),
    ...options.filter((option) => !isPreferred(option)),
  ].filter(({ label }) => matchesSearchText(label, searchText));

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
        <TextField label={t('search')} value={query} onChangeText={setQuery} autoCorrect={false} />
      }
      ListEmptyComponent={<AppText color="textMuted">{t('noMatches')}</AppText>}
      renderItem={({ item: { value, label } }) => (
        <ListCard>
          <OptionRow
            role="radio"
            title={label}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        </ListCard>
      )}
    />
  );
}

export function CountryScreen(): ReactNode {
  const { language } = useFormatters();
  return <RegionScreen field="country" listOptions={() => listCountryOptions(language)} />;
}

export function TimeZoneScreen(): ReactNode {
  return <RegionScreen field="timeZone" listOptions={listTimeZoneOptions} />;
}
