import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../common';

/** An applicant's way to the language, the privacy options and sign-out. */
export function ProfileButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={CircleUserRound}
      label={t('profile.title')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
