import { groupUncheckedEntries } from '@photo-calorie/domain';
import ShareIcon from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { IconButton } from '../../components/button.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import type { ListEntry } from './shopping-queries.ts';
import { useAmountsText } from './use-amounts-text.ts';

/** Shares what is still to buy. The text holds no allergy level, which is health data. */
export function ShareListButton({ entries }: { entries: readonly ListEntry[] }): ReactNode {
  const { t } = useTranslation('shopping');
  const formatAmounts = useAmountsText();
  const showError = useErrorToast();
  const groups = groupUncheckedEntries(entries);

  function formatEntry({ name, amounts }: ListEntry): string {
    return amounts.length > 0 ? `- ${formatAmounts(amounts)} ${name}` : `- ${name}`;
  }

  function shareList(): void {
    const paragraphs = groups.map((group) =>
      [`${t(`aisles.${group.aisle}`)}:`, ...group.entries.map(formatEntry)].join('\n'),
    );
    Share.share({ title: t('title'), message: paragraphs.join('\n\n') }).catch(showError);
  }

  return (
    <IconButton
      icon={ShareIcon}
      label={t('share')}
      isDisabled={groups.length === 0}
      onPress={shareList}
    />
  );
}
