import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { ScreenProps } from '../../navigation';
import { useTheme } from '../../theme';
import { EmptyState, Row, Stack } from '../common';
import { OverviewPane } from './components/OverviewPane';
import { QueuePane } from './components/QueuePane';
import { ReviewPane } from './components/ReviewPane';
import { ThreadPane } from './components/ThreadPane';
import type { Selection } from './utils/selection';

const MIN_SPLIT_WIDTH = 1024;

/** The lists alone on a phone. On a wide window, the open case is beside them. */
export function AgentHomeScreen({ navigation }: ScreenProps<'AgentHome'>) {
  const { t } = useTranslation();
  const { totalTextScale } = useTheme();
  const { width } = useWindowDimensions();
  const [selection, setSelection] = useState<Selection | null>(null);

  if (width < MIN_SPLIT_WIDTH * totalTextScale) {
    return (
      <QueuePane
        onSelect={({ route, borrowerId }) =>
          navigation.navigate(route, { borrowerId })
        }
      />
    );
  }

  return (
    <Row flex={1} gap={0} align="stretch">
      <SidePane>
        <QueuePane selectedId={selection?.borrowerId} onSelect={setSelection} />
      </SidePane>
      <PaneDivider />
      {selection === null ? (
        <Stack flex={1}>
          <EmptyState
            illustration="chat"
            title={t('agent.noSelection.title')}
            message={t('agent.noSelection.message')}
          />
        </Stack>
      ) : (
        <Row key={selection.borrowerId} flex={1} gap={0} align="stretch">
          {selection.route === 'AgentReview' ? (
            <ReviewPane borrowerId={selection.borrowerId} />
          ) : (
            <ThreadPane borrowerId={selection.borrowerId} />
          )}
          <PaneDivider />
          <SidePane>
            <OverviewPane
              borrowerId={selection.borrowerId}
              onOpen={(route) => setSelection({ ...selection, route })}
            />
          </SidePane>
        </Row>
      )}
    </Row>
  );
}

const SidePane = styled.View`
  width: 28%;
  min-width: 320px;
  max-width: 440px;
`;

const PaneDivider = styled.View`
  width: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
