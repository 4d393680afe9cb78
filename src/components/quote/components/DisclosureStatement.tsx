import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DetailRow,
  ListCard,
  ListRow,
  SectionHeader,
  Stack,
  Text,
} from '../../common';
import {
  useDisclosureContent,
  type Statement,
} from '../hooks/useDisclosureContent';

interface DisclosureStatementProps {
  statement: Statement;
}

/** A zero-width space lets an address that is too wide wrap before its "@". */
function allowBreakInEmail(text: string): string {
  return text.replace('@', '\u200b@');
}

export function DisclosureStatement({ statement }: DisclosureStatementProps) {
  const { t } = useTranslation();
  const { introduction, sections, schedule, rights } =
    useDisclosureContent().buildContent(statement);
  return (
    <Stack gap={8}>
      <Text variant="bodySmall" color="textSecondary">
        {introduction}
      </Text>
      {sections.map(({ title, rows }, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <SectionHeader title={title} />
          <ListCard hasDividers={false}>
            {rows.map((row, rowIndex) => (
              <DetailRow
                key={rowIndex}
                {...row}
                value={allowBreakInEmail(row.value)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <SectionHeader title={t('quote.schedule.title')} />
      <ListCard>
        {schedule.map((row) => (
          <ListRow
            key={row.dueDate}
            isCompact
            title={row.dueDate}
            subtitle={t('quote.disclosure.rowDetail', row)}
            value={row.amountDue}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('quote.disclosure.rights')} />
      <Card>
        {rights.map((paragraph) => (
          <Text key={paragraph} variant="bodySmall">
            {paragraph}
          </Text>
        ))}
      </Card>
    </Stack>
  );
}
