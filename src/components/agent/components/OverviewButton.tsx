import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../common';

interface OverviewButtonProps {
  borrowerId: string;
}

export function OverviewButton({ borrowerId }: OverviewButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={IdCard}
      label={t('agent.borrower.open')}
      onPress={() =>
        navigation.navigate('AgentBorrower', { borrowerId }, { pop: true })
      }
    />
  );
}
