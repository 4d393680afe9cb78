import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../../theme';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Stack';

interface ListCardProps {
  /** False for a card of DetailRows. */
  hasDividers?: boolean;
  isSelected?: boolean;
  children: ReactNode;
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A card of rows. For a long list, use List with `isGrouped`. */
export function ListCard({
  hasDividers = true,
  isSelected,
  children,
}: ListCardProps) {
  return (
    <Card
      gap={0}
      isSelected={isSelected}
      style={{ paddingVertical: hasDividers ? 2 : 8 }}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {hasDividers && index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a ListCard, for virtualised lists. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps) {
  const { colors, radii, spacing } = useTheme();
  const topRadius = isFirst ? radii.card : 0;
  const bottomRadius = isLast ? radii.card : 0;
  return (
    <View
      style={{
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.surface,
        borderTopLeftRadius: topRadius,
        borderTopRightRadius: topRadius,
        borderBottomLeftRadius: bottomRadius,
        borderBottomRightRadius: bottomRadius,
      }}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
