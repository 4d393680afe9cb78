import { useTranslation } from 'react-i18next';
import { Text } from '../../common';
import { useMethodText } from '../hooks/useMethodText';
import type { Method } from '../utils/methods';

interface SelectedMethodProps {
  method: Method;
}

/** Names the method above a pinned button, since its row can be scrolled away. */
export function SelectedMethod({ method }: SelectedMethodProps) {
  const { t } = useTranslation();
  const { getMethodName } = useMethodText();
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('payment.methods.selected', { name: getMethodName(method) })}
    </Text>
  );
}
