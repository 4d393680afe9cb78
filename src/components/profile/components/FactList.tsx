import { ListCard, Stack, Text } from '../../common';

interface FactListProps {
  facts: { label: string; value: string }[];
}

/** Labels above their values, since names and addresses are too long for a column. */
export function FactList({ facts }: FactListProps) {
  return (
    <ListCard>
      {facts.map(({ label, value }) => (
        <Stack key={label} accessible gap={2} style={{ paddingVertical: 12 }}>
          <Text variant="bodySmall" color="textSecondary">
            {label}
          </Text>
          <Text weight="medium" selectable>
            {value}
          </Text>
        </Stack>
      ))}
    </ListCard>
  );
}
