import {
  FlashList,
  type FlashListProps,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { useTheme } from '../../../theme';
import { Spinner } from '../feedback/Spinner';
import { LIST_DRAW_DISTANCE, SCROLL_TAB_INDEX } from '../layout/scrolling';
import { Stack } from '../layout/Stack';
import {
  useRefreshControl,
  type RefreshProps,
} from '../layout/useRefreshControl';
import { ListCardItem } from './ListCard';

interface ListProps<Item>
  extends
    RefreshProps,
    Pick<
      FlashListProps<Item>,
      'onEndReached' | 'extraData' | 'getItemType' | 'testID'
    > {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Every mounted row renders again when this function changes. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Joins the rows into one divided card. Otherwise they are spaced apart. */
  isGrouped?: boolean;
  /** Scrolls with the list, above the rows. */
  header?: ReactNode;
  /** Shown when `items` is empty: a skeleton, an EmptyState or an ErrorState. */
  empty?: ReactElement | null;
  footer?: ReactNode;
  isLoadingMore?: boolean;
}

/** A virtualised list, as the body of a Screen with `isScrollable={false}`. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  isGrouped = false,
  header,
  empty,
  footer,
  isLoadingMore = false,
  onRefresh,
  isRefreshing,
  ...listProps
}: ListProps<Item>) {
  const { spacing } = useTheme();
  const refreshControl = useRefreshControl({ onRefresh, isRefreshing });
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) =>
      isGrouped ? (
        <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item, index)}
        </ListCardItem>
      ) : (
        renderItem(item, index)
      ),
    [isGrouped, items, renderItem]
  );

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      drawDistance={LIST_DRAW_DISTANCE}
      ItemSeparatorComponent={isGrouped ? undefined : ItemGap}
      ListHeaderComponent={
        header ? (
          <Stack style={{ paddingBottom: spacing.md }}>{header}</Stack>
        ) : null
      }
      ListEmptyComponent={empty}
      ListFooterComponent={
        <Stack style={{ paddingVertical: spacing.md }}>
          {isLoadingMore && <Spinner />}
          {footer}
        </Stack>
      }
      // Anchoring would hide rows that arrive at the top after a refresh.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      tabIndex={SCROLL_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.screen,
        paddingTop: spacing.xs,
      }}
    />
  );
}

function ItemGap() {
  return <Gap />;
}

const Gap = styled.View`
  height: ${({ theme }) => theme.spacing.md}px;
`;
