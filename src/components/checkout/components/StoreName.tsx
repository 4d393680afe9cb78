import { useMe } from '../../../hooks';
import { Text } from '../../common';

export function StoreName() {
  return (
    <Text
      variant="label"
      color="textSecondary"
      align="right"
      numberOfLines={2}
      style={{ maxWidth: 150 }}
    >
      {useMe().storeName}
    </Text>
  );
}
