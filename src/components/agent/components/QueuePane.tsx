import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SearchField, SegmentedControl } from '../../common';
import { useWorkloadQuery, type QueueFilter } from '../hooks/useQueueQueries';
import type { SelectionProps } from '../utils/selection';
import { AccountMenu } from './AccountMenu';
import { ChatQueueList } from './ChatQueueList';
import { ReviewQueueList } from './ReviewQueueList';
import { SearchResultList } from './SearchResultList';

type Section = QueueFilter | 'reviews';

export function QueuePane(selectionProps: SelectionProps) {
  const { t } = useTranslation();
  const workload = useWorkloadQuery();
  const [section, setSection] = useState<Section>('waiting');
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  const describeSection = (value: Section, itemCount?: number) => ({
    value,
    label: [t(`agent.sections.${value}`), itemCount].filter(Boolean).join(' '),
  });

  return (
    <Screen
      title={t('agent.title')}
      headerRight={<AccountMenu />}
      isScrollable={false}
      subheader={
        <>
          <SearchField
            label={t('agent.search.label')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {query === '' && (
            <SegmentedControl
              label={t('agent.sections.label')}
              options={[
                describeSection('waiting', workload.data?.waitingChatCount),
                describeSection('answered'),
                describeSection('reviews', workload.data?.reviewCount),
              ]}
              value={section}
              onChange={setSection}
            />
          )}
        </>
      }
    >
      {query !== '' ? (
        <SearchResultList query={query} {...selectionProps} />
      ) : section === 'reviews' ? (
        <ReviewQueueList {...selectionProps} />
      ) : (
        <ChatQueueList key={section} filter={section} {...selectionProps} />
      )}
    </Screen>
  );
}
