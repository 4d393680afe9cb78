import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../../navigation';
import { Card, EmptyState, ListCard, ListRow, Sheet } from '../../common';

export function NoLoansCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [isChoosing, setIsChoosing] = useState(false);

  const handleChooseShop = () => {
    setIsChoosing(false);
    openTab('Shop');
  };
  const handleChooseCash = () => {
    setIsChoosing(false);
    navigation.navigate('CashLoan');
  };

  return (
    <Card>
      <EmptyState
        isCompact
        illustration="noLoans"
        title={t('home.noLoans.title')}
        message={t('home.noLoans.message')}
        actionLabel={t('home.noLoans.apply')}
        onAction={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        title={t('home.noLoans.choose')}
        onClose={() => setIsChoosing(false)}
      >
        <ListCard>
          <ListRow
            icon={ShoppingBag}
            title={t('home.noLoans.shop')}
            subtitle={t('home.noLoans.shopHint')}
            onPress={handleChooseShop}
          />
          <ListRow
            icon={Banknote}
            tone="success"
            title={t('home.noLoans.cash')}
            subtitle={t('home.noLoans.cashHint')}
            onPress={handleChooseCash}
          />
        </ListCard>
      </Sheet>
    </Card>
  );
}
