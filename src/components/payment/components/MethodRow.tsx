import { useTranslation } from 'react-i18next';
import { RadioRow } from '../../common';
import { useMethodText } from '../hooks/useMethodText';
import { GROUP_ICONS, type Method } from '../utils/methods';

interface MethodRowProps {
  method: Method;
  walletBalance?: string;
  isLastUsed: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function MethodRow({
  method,
  walletBalance,
  isLastUsed,
  isSelected,
  onPress,
}: MethodRowProps) {
  const { t } = useTranslation();
  const { describeMethod, getMethodName } = useMethodText(walletBalance);
  const name = getMethodName(method);
  return (
    <RadioRow
      icon={GROUP_ICONS[method.group]}
      title={
        isLastUsed && method.id !== 'wallet'
          ? t('payment.methods.lastUsed', { name })
          : name
      }
      subtitle={describeMethod(method)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
