import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { ListCard, ListRow, SectionHeader } from '../../common';

interface FlexiHistoryProps {
  history: Schemas['FlexiRecord'][];
}

export function FlexiHistory({ history }: FlexiHistoryProps) {
  const { t } = useTranslation();
  const { formatInstantDate, formatShortDate } = useDateFormatter();
  if (history.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('flexi.history.title')} />
      <ListCard>
        {history.map((record) => (
          <ListRow
            key={record.createdAt}
            icon={CalendarClock}
            title={
              record.kind === 'move_date'
                ? t('flexi.history.moved', {
                    oldDate: formatShortDate(record.oldDueDate),
                    newDate: formatShortDate(record.newDueDate),
                  })
                : t('flexi.history.extended', {
                    oldTerm: record.oldTermMonths,
                    newTerm: record.newTermMonths,
                  })
            }
            subtitle={t('flexi.history.detail', {
              date: formatInstantDate(record.createdAt),
              fee: formatPeso(record.fee),
            })}
          />
        ))}
      </ListCard>
    </>
  );
}
