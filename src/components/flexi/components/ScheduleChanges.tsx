import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { Badge, ListCard, ListRow, Text } from '../../common';

type Installment = Schemas['FlexiInstallment'];

interface ScheduleChangesProps {
  oldSchedule: Installment[];
  newSchedule: Installment[];
}

interface ChangeRowProps {
  /** Absent for an added installment. */
  before?: Installment;
  after: Installment;
}

export function ScheduleChanges({
  oldSchedule,
  newSchedule,
}: ScheduleChangesProps) {
  return (
    <ListCard>
      {newSchedule.map((installment, index) => (
        <ChangeRow
          key={installment.seq}
          before={oldSchedule[index]}
          after={installment}
        />
      ))}
    </ListCard>
  );
}

const ChangeRow = memo(function ChangeRow({ before, after }: ChangeRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useDateFormatter();

  function renderOldAmount() {
    if (before === undefined) {
      return <Badge label={t('flexi.added')} />;
    }
    const amount = formatPeso(before.amountUnpaid);
    return (
      before.amountUnpaid !== after.amountUnpaid && (
        <Text
          variant="caption"
          color="textSecondary"
          isStruck
          accessibilityLabel={t('flexi.was', { value: amount })}
        >
          {amount}
        </Text>
      )
    );
  }

  return (
    <ListRow
      isCompact
      title={formatDate(after.dueDate)}
      subtitle={
        before && before.dueDate !== after.dueDate
          ? t('flexi.was', { value: formatShortDate(before.dueDate) })
          : undefined
      }
      trailing={renderOldAmount()}
      value={formatPeso(after.amountUnpaid)}
    />
  );
});
