import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Text } from '../../common';

interface BubbleProps {
  isOwn: boolean;
  body: string;
  /** A photo or an attachment, above the text. */
  children?: ReactNode;
}

export const PHOTO_STYLE = {
  minWidth: 200,
  height: 160,
  borderRadius: 14,
} as const;

export function Bubble({ isOwn, body, children }: BubbleProps) {
  return (
    <Container $isOwn={isOwn}>
      {children}
      {body !== '' && (
        <Text
          selectable
          color={isOwn ? 'onDark' : 'text'}
          style={{ paddingHorizontal: 10, paddingVertical: 6 }}
        >
          {body}
        </Text>
      )}
    </Container>
  );
}

const Container = styled.View<{ $isOwn: boolean }>`
  align-self: ${({ $isOwn }) => ($isOwn ? 'flex-end' : 'flex-start')};
  max-width: ${({ theme }) => (theme.isLargeText ? 92 : 80)}%;
  gap: 2px;
  padding: 4px;
  border-radius: 18px;
  background-color: ${({ theme, $isOwn }) =>
    $isOwn ? theme.colors.bubble : theme.colors.surface};
`;
