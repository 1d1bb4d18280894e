import { calculateCalorieTarget, MEAL_SLOTS, sumNutrients } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Utensils from 'lucide-react-native/icons/utensils';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Notice } from '../../components/notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { Section } from '../../components/section.tsx';
import { LoadingView } from '../../components/state-view.tsx';
import { TabHeader } from '../../components/tab-header.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useIsOnline } from '../../services/use-is-online.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useToday } from '../accounts/use-today.ts';
import { useDiaryDay } from '../diary/diary-queries.ts';
import { MealRow } from '../meals/meal-row.tsx';
import { RemainingScansText } from '../scans/remaining-scans-text.tsx';
import { DaySummaryCard } from './day-summary-card.tsx';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['home', 'meals', 'scans', 'common']);
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { profile } = useAccount();
  const isOnline = useIsOnline();
  const today = useToday();
  const { day, query } = useDiaryDay(today);
  const mealEntries = MEAL_SLOTS.flatMap((slot) =>
    day.entries.filter((entry) => entry.slot === slot),
  );
  const totals = sumNutrients(mealEntries.flatMap(({ meal }) => meal.items));

  return (
    <Screen
      isHeaderless
      footer={
        <Column gap="xs">
          <Row>
            <Column fills>
              <Button
                icon={Camera}
                label={t('scans:title')}
                onPress={() => navigation.navigate('Camera')}
              />
            </Column>
            <IconButton
              variant="secondary"
              icon={Keyboard}
              label={t('meals:typed.title')}
              onPress={() => navigation.navigate('TypeMeal')}
            />
          </Row>
          <RemainingScansText />
        </Column>
      }
    >
      <TabHeader title={t('today')} subtitle={formatDate(today, 'full')}>
        <IconButton
          icon={Clock}
          label={t('scans:history.title')}
          onPress={() => navigation.navigate('ScanHistory')}
        />
      </TabHeader>
      {(!isOnline || query.isError) && (
        <Notice icon={WifiOff} message={t('notSynced')}>
          {isOnline && (
            <Button variant="text" label={t('common:retry')} onPress={() => void query.refetch()} />
          )}
        </Notice>
      )}
      {profile && (
        <DaySummaryCard totals={totals} targetKcal={calculateCalorieTarget(profile, today).kcal} />
      )}
      <Section title={t('meals')}>
        <ListCard>
          {mealEntries.map((entry) => (
            <MealRow
              key={entry.id}
              meal={entry.meal}
              caption={t(`meals:slots.${entry.slot}`)}
              onPress={() =>
                navigation.navigate('Meal', { meal: entry.meal, scanId: entry.scanId, entry })
              }
            />
          ))}
          {query.isLoading && <LoadingView />}
          {!query.isLoading && mealEntries.length === 0 && (
            <ListRow icon={Utensils} title={t('emptyTitle')} subtitle={t('emptyMessage')} />
          )}
        </ListCard>
      </Section>
    </Screen>
  );
}
