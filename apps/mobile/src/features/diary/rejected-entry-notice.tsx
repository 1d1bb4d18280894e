import type { CalendarDate } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Notice } from '../../components/notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { diaryCollection } from './diary-collection.ts';

interface RejectedEntryNoticeProps {
  /** The day whose rows show their rejections themselves. */
  shownDate?: CalendarDate;
  onShowDay: (date: CalendarDate) => void;
}

/** Points to a rejected entry on a day that the member might not open again. */
export function RejectedEntryNotice({ shownDate, onShowDay }: RejectedEntryNoticeProps): ReactNode {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatters();
  const date = useOutboxWrites(diaryCollection)
    .flatMap(({ rejection, record }) => (rejection && record ? record.date : []))
    .find((rejectedDate) => rejectedDate !== shownDate);
  if (!date) return null;
  return (
    <Notice isError message={t('rejectedEntry', { date: formatDate(date, 'withYear') })}>
      <Button variant="text" label={t('showDay')} onPress={() => onShowDay(date)} />
    </Notice>
  );
}
