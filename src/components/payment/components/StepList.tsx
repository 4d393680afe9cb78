import styled from 'styled-components/native';
import { Card, Row, Text } from '../../common';

export function StepList({ steps }: { steps: string[] }) {
  return (
    <Card role="list">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" align="flex-start">
          <StepNumber>
            <Text variant="label" align="center">
              {index + 1}
            </Text>
          </StepNumber>
          <Text variant="bodySmall" style={{ flex: 1, paddingTop: 3 }}>
            {step}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const StepNumber = styled.View`
  min-width: ${({ theme }) => 20 * Math.min(theme.totalTextScale, theme.maxTextScale) + 6}px;
  padding: 3px 0;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
