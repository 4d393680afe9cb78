import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessDate, useDateFormatter } from '../../../utils';
import { Text } from '../../common';

interface DayLabelProps {
  date: string;
}

export function DayLabel({ date }: DayLabelProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [today] = useState(() => getBusinessDate(Date.now()));
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      style={{ paddingVertical: 8 }}
    >
      {date === today ? t('chat.today') : formatDate(date)}
    </Text>
  );
}
