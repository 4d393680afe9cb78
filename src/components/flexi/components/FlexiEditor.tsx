import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import {
  Card,
  DetailRow,
  EmptyState,
  ListCard,
  SectionHeader,
  SegmentedControl,
  Slider,
} from '../../common';
import type { FlexiSelection } from '../hooks/useFlexiSelection';
import { PlanComparison } from './PlanComparison';
import { ScheduleChanges } from './ScheduleChanges';

interface FlexiEditorProps {
  /** The unpaid installments before any change. */
  schedule: Schemas['FlexiInstallment'][];
  selection: FlexiSelection;
  isLocked: boolean;
}

export function FlexiEditor({
  schedule,
  selection,
  isLocked,
}: FlexiEditorProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { kind, option, options, index } = selection;
  const isMove = kind === 'move_date';

  const kindControl = (
    <SegmentedControl<Schemas['FlexiKind']>
      label={t('flexi.title')}
      options={[
        { value: 'move_date', label: t('flexi.kinds.move_date') },
        { value: 'change_amount', label: t('flexi.kinds.change_amount') },
      ]}
      value={kind}
      onChange={selection.setKind}
    />
  );
  if (option === undefined) {
    const otherKind = isMove ? 'change_amount' : 'move_date';
    return (
      <>
        {kindControl}
        <EmptyState
          illustration="noResults"
          title={t('flexi.noOption.title')}
          message={t(`flexi.noOption.${kind}`)}
          actionLabel={t(`flexi.kinds.${otherKind}`)}
          onAction={() => selection.setKind(otherKind)}
        />
      </>
    );
  }

  const formatLength = (item?: Schemas['FlexiOption']) =>
    isMove
      ? t('flexi.days', { count: item?.dayCount ?? 0 })
      : t('flexi.months', { termMonths: item?.termMonths });
  const valueText = t(isMove ? 'flexi.later' : 'flexi.inAll', {
    length: formatLength(option),
  });
  const newSchedule = isMove
    ? [...option.schedule, ...schedule.slice(1)]
    : option.schedule;
  const lastDueDate = newSchedule.at(-1)?.dueDate;

  return (
    <>
      {kindControl}
      <Card gap={4}>
        <PlanComparison
          isMove={isMove}
          oldSchedule={schedule}
          newSchedule={newSchedule}
        />
        {options.length > 1 && (
          <Slider
            value={index}
            min={0}
            max={options.length - 1}
            onChange={selection.setIndex}
            isDisabled={isLocked}
            label={t(`flexi.slider.${kind}`)}
            valueText={valueText}
            minLabel={formatLength(options[0])}
            centerLabel={valueText}
            maxLabel={formatLength(options.at(-1))}
          />
        )}
      </Card>
      <ListCard hasDividers={false}>
        <DetailRow
          term="flexi"
          label={t('flexi.fee')}
          value={formatPeso(option.fee)}
        />
        {!isMove && (
          <DetailRow
            term="interest"
            label={t('flexi.addedInterest')}
            value={formatPeso(option.addedInterest)}
          />
        )}
        <DetailRow
          label={t('flexi.newBalance')}
          value={formatPeso(option.totalUnpaid)}
        />
        {lastDueDate && (
          <DetailRow
            label={t('flexi.lastPayment')}
            value={formatDate(lastDueDate)}
          />
        )}
      </ListCard>
      <SectionHeader title={t('flexi.newSchedule')} />
      <ScheduleChanges oldSchedule={schedule} newSchedule={newSchedule} />
    </>
  );
}
