import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from './components/CodeScanner';
import { useRedeemMutation } from './hooks/useSaleQueries';

export function RedeemScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CodeScanner
      title={t('checkout.redeem.title')}
      hint={t('checkout.redeem.hint')}
      mutation={useRedeemMutation()}
      onSuccess={({ sale, isRepeat }) =>
        navigation.navigate('Sale', {
          saleId: sale.id,
          isRepeatRedemption: isRepeat,
        })
      }
    />
  );
}
