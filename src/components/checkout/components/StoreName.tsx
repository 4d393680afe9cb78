import { useMe } from '../../../hooks';
import { useTheme } from '../../../theme';
import { Text } from '../../common';

/** Left out at large text, where the header has room only for its title. */
export function StoreName() {
  const { storeName } = useMe();
  const { isLargeText } = useTheme();
  return isLargeText ? null : (
    <Text
      variant="label"
      color="textSecondary"
      align="right"
      numberOfLines={2}
      style={{ maxWidth: 150 }}
    >
      {storeName}
    </Text>
  );
}
