import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import {
  Button,
  DetailRow,
  Divider,
  ListCard,
  ListRow,
  Sheet,
} from '../../common';

interface ScheduleCardProps {
  pricing: Schemas['Pricing'];
  /** The preview's dates, of which the term uses the first. */
  dueDates: string[];
}

export const ScheduleCard = memo(function ScheduleCard({
  pricing,
  dueDates,
}: ScheduleCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const [first, last] = dueDates
    .filter((_, index) => index === 0 || index === pricing.termMonths - 1)
    .map(formatDate);
  const handleClose = () => setIsOpen(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon={CalendarDays}
          title={t('quote.schedule.title')}
          subtitle={
            last === undefined
              ? first
              : t('quote.schedule.range', { first, last })
          }
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <Sheet
        isVisible={isOpen}
        title={t('quote.schedule.title')}
        message={t('quote.schedule.message')}
        onClose={handleClose}
        footer={<Button label={t('common.done')} onPress={handleClose} />}
      >
        <ScheduleRows pricing={pricing} dueDates={dueDates} />
      </Sheet>
    </>
  );
});

/** A component of its own, so that a closed sheet formats no rows. */
function ScheduleRows({ pricing, dueDates }: ScheduleCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const dates = dueDates.slice(0, pricing.termMonths).map(formatDate);
  return (
    <ListCard hasDividers={false}>
      {dates.map((date, index) => (
        <DetailRow
          key={date}
          label={date}
          value={formatPeso(
            index === dates.length - 1
              ? pricing.lastInstallment
              : pricing.monthlyInstallment
          )}
        />
      ))}
      <Divider />
      <DetailRow
        isTotal
        label={t('quote.lines.totalRepayable')}
        value={formatPeso(pricing.totalRepayable)}
      />
    </ListCard>
  );
}
