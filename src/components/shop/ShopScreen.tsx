import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue, useRefresh } from '../../hooks';
import type { TabScreenProps } from '../../navigation';
import { useTheme } from '../../theme';
import type { Schemas } from '../../types';
import {
  Button,
  ChipRow,
  EmptyState,
  IconButton,
  List,
  Screen,
  SearchField,
  SkeletonList,
  STORE_CATEGORIES,
  type StoreCategory,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { FeaturedDealCard } from './components/FeaturedDealCard';
import { StoreRow } from './components/StoreRow';
import { useOffersQuery, useStoresQuery } from './hooks/useStoreQueries';

const CATEGORY_FILTERS = ['all', ...STORE_CATEGORIES] as const;
const MAX_SEARCH_LENGTH = 100;

export function ShopScreen({ navigation }: TabScreenProps<'Shop'>) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<StoreCategory | 'all'>('all');
  const search = useDebouncedValue(
    searchText.trim().slice(0, MAX_SEARCH_LENGTH)
  );
  const stores = useStoresQuery({
    search: search || undefined,
    category: category === 'all' ? undefined : category,
  });
  const offers = useOffersQuery();
  const refresh = useRefresh(stores, offers);
  const isFiltered = search !== '' || category !== 'all';
  const hasFailed = stores.isError && stores.data === undefined;
  const featuredDeal =
    isFiltered || hasFailed ? undefined : offers.data?.deals[0];

  const scanAction = {
    icon: ScanLine,
    label: t('shop.scanStoreQr'),
    onPress: () => navigation.navigate('StoreScan'),
  };

  const handleClearFilters = () => {
    setSearchText('');
    setCategory('all');
  };

  const renderStore = useCallback(
    (store: Schemas['StoreSummary']) => (
      <StoreRow
        store={store}
        onPress={() => navigation.navigate('Store', { storeId: store.id })}
      />
    ),
    [navigation]
  );

  const emptyState = isFiltered ? (
    <EmptyState
      illustration="noResults"
      title={t('shop.noMatches.title')}
      message={t('shop.noMatches.message')}
      actionLabel={t('shop.noMatches.action')}
      onAction={handleClearFilters}
    />
  ) : (
    <EmptyState
      illustration="store"
      title={t('shop.empty.title')}
      message={t('shop.empty.message')}
      actionLabel={t('shop.empty.action')}
      onAction={() => navigation.navigate('CashLoan')}
    />
  );

  return (
    <Screen
      title={t('shop.title')}
      isScrollable={false}
      headerRight={
        isLargeText ? (
          <IconButton {...scanAction} color="accent" />
        ) : (
          <Button {...scanAction} variant="tonal" size="small" />
        )
      }
      subheader={
        <SearchField
          label={t('shop.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <List
        {...refresh}
        isGrouped
        items={stores.data ?? []}
        getKey={(store) => store.id}
        renderItem={renderStore}
        onEndReached={stores.loadMore}
        isLoadingMore={stores.isFetchingNextPage}
        header={
          <>
            <ChipRow
              layout="scroll"
              label={t('shop.category')}
              options={CATEGORY_FILTERS.map((value) => ({
                value,
                label: t(`shop.categories.${value}`),
              }))}
              value={category}
              onChange={setCategory}
            />
            {!hasFailed && <OfflineNotice query={stores} />}
            {featuredDeal && (
              <FeaturedDealCard
                deal={featuredDeal}
                onPress={() =>
                  navigation.navigate('Store', {
                    storeId: featuredDeal.storeId,
                    dealId: featuredDeal.id,
                  })
                }
              />
            )}
          </>
        }
        empty={
          <QueryContent query={stores} skeleton={<SkeletonList />}>
            {() => emptyState}
          </QueryContent>
        }
      />
    </Screen>
  );
}
