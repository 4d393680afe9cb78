import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation';
import { CodeScanner } from './components/CodeScanner';
import { useScanStoreRequestMutation } from './hooks/useStoreRequestQuery';

export function StoreScanScreen({ navigation }: ScreenProps<'StoreScan'>) {
  const { t } = useTranslation();
  return (
    <CodeScanner
      title={t('checkout.storeScan.title')}
      hint={t('checkout.storeScan.hint')}
      onBack={navigation.goBack}
      mutation={useScanStoreRequestMutation()}
      onSuccess={({ code }) => navigation.replace('StoreRequest', { code })}
    />
  );
}
