import { useMutation, useQuery } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Notice } from '../../components/notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useSession } from '../../services/session/session.ts';

const STORAGE_KEY = 'german-recipes-notice';
const QUERY_KEY = ['isGermanRecipesNoticeVisible'];

/** Tells a member whose app is not in German that the recipes are, until they dismiss it. */
export function GermanRecipesNotice(): ReactNode {
  const { t } = useTranslation('recipes');
  const { language } = useFormatters();
  const { storage, queryClient } = useSession();
  const { data: isVisible } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => !(await storage.getItem(STORAGE_KEY)),
    staleTime: 'static',
    networkMode: 'always',
  });
  const dismissMutation = useMutation({
    mutationFn: () => storage.setItem(STORAGE_KEY, 'dismissed'),
    onSettled: () => queryClient.setQueryData(QUERY_KEY, false),
  });

  if (language === 'de' || !isVisible) return null;
  return (
    <Notice icon={Languages} message={t('germanNotice')}>
      <Button variant="text" label={t('dismissNotice')} onPress={() => dismissMutation.mutate()} />
    </Notice>
  );
}
