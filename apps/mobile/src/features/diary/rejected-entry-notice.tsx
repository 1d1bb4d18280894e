import type { CalendarDate } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Notice } from '../../components/notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { diaryCollection } from './diary-collection.ts';
import { getEntryGroup } from './entry-groups.ts';

interface RejectedEntryNoticeProps {
  /** The day whose rows show their rejections themselves. */
  shownDate?: CalendarDate;
  onShowDay: (date: CalendarDate) => void;
}

/** Points to a rejected entry, which can be far down the list or on a day that is not opened again. */
export function RejectedEntryNotice({ shownDate, onShowDay }: RejectedEntryNoticeProps): ReactNode {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatters();
  const rejectedEntries = useOutboxWrites(diaryCollection).flatMap(({ rejection, record }) =>
    rejection && record ? record : [],
  );
  const entry = rejectedEntries.find(({ date }) => date === shownDate) ?? rejectedEntries[0];
  if (!entry) return null;

  if (entry.date === shownDate) {
    const group = t(`groups.${getEntryGroup(entry)}`);
    return <Notice isError message={t('rejectedInGroup', { group })} />;
  }
  return (
    <Notice isError message={t('rejectedOnDate', { date: formatDate(entry.date, 'withYear') })}>
      <Button variant="text" label={t('showDay')} onPress={() => onShowDay(entry.date)} />
    </Notice>
  );
}
