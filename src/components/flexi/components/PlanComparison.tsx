import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import { formatPeso, formatPesoShort, useDateFormatter } from '../../../utils';
import { getTextStyle, Icon, Row, Stack, Text } from '../../common';

type Schedule = Schemas['FlexiInstallment'][];

interface PlanComparisonProps {
  isMove: boolean;
  oldSchedule: Schedule;
  newSchedule: Schedule;
}

export function PlanComparison({
  isMove,
  oldSchedule,
  newSchedule,
}: PlanComparisonProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const theme = useTheme();
  const { isLargeText } = theme;
  // Both figures get one line height, so that the two columns' rows align.
  const { lineHeight } = getTextStyle(theme, 'title');

  function describeSchedule(schedule: Schedule) {
    const [next, following] = schedule;
    if (next === undefined) {
      return {};
    }
    if (isMove) {
      return {
        figure: formatShortDate(next.dueDate),
        detail: formatPeso(next.amountUnpaid),
      };
    }
    // The next installment can be part-paid, and the last takes the remainder.
    const regular = following && schedule.length > 2 ? following : next;
    return {
      figure: formatPesoShort(regular.amountUnpaid),
      detail: t('flexi.paymentsLeft', { count: schedule.length }),
    };
  }
  const before = describeSchedule(oldSchedule);
  const after = describeSchedule(newSchedule);
  const afterAlign = isLargeText ? 'left' : 'right';

  return (
    <Row gap={8} stacksOnLargeText>
      <Stack gap={0} flex={1}>
        <Text variant="bodySmall" color="textSecondary">
          {t('flexi.now')}
        </Text>
        <Text variant="heading" color="textSecondary" style={{ lineHeight }}>
          {before.figure}
        </Text>
        <Text variant="caption" color="textSecondary">
          {before.detail}
        </Text>
      </Stack>
      {!isLargeText && <Icon icon={ArrowRight} color="textSecondary" />}
      <Stack gap={0} flex={1}>
        <Text variant="bodySmall" color="textSecondary" align={afterAlign}>
          {t('flexi.withFlexi')}
        </Text>
        <Text variant="title" align={afterAlign}>
          {after.figure}
        </Text>
        <Text variant="caption" color="textSecondary" align={afterAlign}>
          {after.detail}
        </Text>
      </Stack>
    </Row>
  );
}
