import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../artwork/Icon';
import { IconButton } from '../buttons/IconButton';
import { Input } from './TextField';

interface SearchFieldProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <View style={{ marginRight: -12 }}>
            <IconButton
              icon={X}
              color="textSecondary"
              label={t('common.clear')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
