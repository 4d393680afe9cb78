import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard, SearchField, Sheet, Stack } from '../../common';
import { searchMethods, type Method, type MethodGroup } from '../utils/methods';

interface MethodSheetProps {
  isVisible: boolean;
  group: MethodGroup;
  methods: Method[];
  renderMethod: (method: Method) => ReactNode;
  onClose: () => void;
}

/** Lists one group. A search covers every group. */
export function MethodSheet({
  isVisible,
  group,
  methods,
  renderMethod,
  onClose,
}: MethodSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const listedMethods = isSearching
    ? searchMethods(methods, searchText)
    : methods.filter((method) => method.group === group);
  const title = isSearching
    ? t('payment.methods.title')
    : t(`payment.groups.${group}`);

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={() => setSearchText('')}
    >
      <SearchField
        label={t('payment.methods.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {listedMethods.length === 0 ? (
        <EmptyState
          isCompact
          illustration="noResults"
          title={t('payment.methods.noMatchTitle')}
          message={t('payment.methods.noMatchMessage')}
          actionLabel={t('payment.methods.showQr')}
          onAction={() => setSearchText(t('payment.groups.qr'))}
        />
      ) : (
        <Stack role="radiogroup" aria-label={title}>
          <ListCard>{listedMethods.map(renderMethod)}</ListCard>
        </Stack>
      )}
    </Sheet>
  );
}
