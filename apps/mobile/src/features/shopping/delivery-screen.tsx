import { groupUncheckedEntries } from '@photo-calorie/domain';
import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Search from 'lucide-react-native/icons/search';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Notice } from '../../components/notice.tsx';
import { ListScreen, Screen } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { LevelSummary } from '../checks/level-badge.tsx';
import { ShareListButton } from './share-list-button.tsx';
import { type ListEntry, useShoppingList } from './shopping-queries.ts';
import { useAmountsText } from './use-amounts-text.ts';
import { useGroceryUrls } from './use-grocery-urls.ts';

/** The partner has no basket import, so each entry links to its product search. */
export function DeliveryScreen({ navigation }: ScreenProps<'Delivery'>): ReactNode {
  const { t } = useTranslation('shopping');
  const { entries } = useShoppingList();
  const groceryUrls = useGroceryUrls();
  const formatAmounts = useAmountsText();
  const showError = useErrorToast();
  const [searchedKeys, setSearchedKeys] = useState<string[]>([]);

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <ShareListButton entries={entries ?? []} /> });
  }, [navigation, entries]);

  if (!groceryUrls) {
    return (
      <Screen>
        <StateView
          icon={Truck}
          title={t('delivery.unavailable.title')}
          message={t('delivery.unavailable.message')}
        />
      </Screen>
    );
  }
  const { searchUrl, cartUrl } = groceryUrls;

  async function openSearch({ key, searchTerm }: ListEntry): Promise<void> {
    await Linking.openURL(searchUrl.replace('{query}', encodeURIComponent(searchTerm)));
    setSearchedKeys((keys) => [...keys, key]);
  }

  return (
    <ListScreen
      data={groupUncheckedEntries(entries ?? []).flatMap((group) => group.entries)}
      ListHeaderComponent={<Notice message={t('delivery.explanation')} />}
      footer={
        <Button
          icon={ExternalLink}
          label={t('delivery.openCart')}
          onPress={() => void Linking.openURL(cartUrl).catch(showError)}
        />
      }
      renderItem={({ item: entry }) => {
        const isSearched = searchedKeys.includes(entry.key);
        return (
          <ListCard>
            <ListRow
              icon={isSearched ? Check : Search}
              title={entry.name}
              subtitle={isSearched ? t('delivery.searched') : undefined}
              value={formatAmounts(entry.amounts)}
              onPress={() => void openSearch(entry).catch(showError)}
            >
              {entry.allergyResult && <LevelSummary results={[entry.allergyResult]} />}
            </ListRow>
          </ListCard>
        );
      }}
    />
  );
}
