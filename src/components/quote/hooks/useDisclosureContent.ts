import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import {
  formatPeso,
  formatRate,
  useDateFormatter,
  type HtmlDocument,
} from '../../../utils';
import type { FinanceTermName } from '../../common';

/** A quote's statement, or a loan's, which also names who accepted it and when. */
export type Statement = Schemas['Disclosure'] &
  Partial<Schemas['AcceptedDisclosure']>;

type Line = [
  label: string,
  value: string | null | undefined,
  term?: FinanceTermName,
];

function buildSection(title: string, lines: Line[]) {
  return {
    title,
    rows: lines.flatMap(([label, value, term]) =>
      value ? [{ label, value, term }] : []
    ),
  };
}

/** The statement's wording, written once for the screen and for the shared file. */
export function useDisclosureContent() {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useDateFormatter();

  function buildCostSection(statement: Statement) {
    const isCash = statement.product === 'cash';
    return buildSection(t('quote.disclosure.cost'), [
      [
        t(isCash ? 'quote.lines.loanAmount' : 'quote.lines.cashPrice'),
        formatPeso(statement.principal),
        'principal',
      ],
      [
        t('quote.lines.downPayment'),
        formatPeso(statement.downPayment),
        'downPayment',
      ],
      [
        t('quote.lines.amountFinanced'),
        formatPeso(statement.amountFinanced),
        'amountFinanced',
      ],
      [
        t('quote.lines.interest', { rate: formatRate(statement.monthlyRate) }),
        formatPeso(statement.interest),
        'interest',
      ],
      [
        t('quote.lines.processingFee'),
        formatPeso(statement.processingFee),
        'processingFee',
      ],
      [
        t('quote.lines.financeCharge'),
        formatPeso(statement.financeCharge),
        'financeCharge',
      ],
      [
        t('quote.lines.netProceeds'),
        formatPeso(statement.netProceeds),
        'netProceeds',
      ],
      [
        t('quote.lines.effectiveMonthlyRate'),
        formatRate(statement.effectiveMonthlyRate),
        'effectiveRate',
      ],
      [
        t('quote.lines.effectiveYearlyRate'),
        formatRate(statement.effectiveYearlyRate),
        'effectiveRate',
      ],
      [t('quote.term'), t('quote.months', { count: statement.termMonths })],
      [
        t('quote.lines.dueAtStore'),
        isCash ? null : formatPeso(statement.dueAtStore),
      ],
      [t('quote.lines.totalRepayable'), formatPeso(statement.totalRepayable)],
      [
        t('quote.lines.totalCost'),
        formatPeso(statement.totalCost),
        'totalCost',
      ],
    ]);
  }

  function buildPartiesSection({
    lender,
    acceptedAt,
    ...statement
  }: Statement) {
    return buildSection(t('quote.disclosure.parties'), [
      [t('quote.disclosure.borrower'), statement.borrowerName],
      [t('quote.disclosure.item'), statement.itemName],
      [t('quote.disclosure.store'), statement.storeName],
      [t('quote.disclosure.quoteDate'), formatDate(statement.quoteDate)],
      [
        t('quote.disclosure.acceptedAt'),
        acceptedAt && formatDateTime(acceptedAt),
      ],
      [t('quote.disclosure.lender'), lender.corporateName],
      [t('quote.disclosure.secRegistration'), lender.secRegistrationNumber],
      [
        t('quote.disclosure.certificateOfAuthority'),
        lender.certificateOfAuthorityNumber,
      ],
      [t('quote.disclosure.address'), lender.address],
      [t('quote.disclosure.email'), lender.supportEmail],
    ]);
  }

  function buildContent(statement: Statement) {
    return {
      introduction: t('quote.disclosure.introduction'),
      sections: [buildCostSection(statement), buildPartiesSection(statement)],
      schedule: statement.schedule.map((row) => ({
        dueDate: formatDate(row.dueDate),
        amountDue: formatPeso(row.amountDue),
        principal: formatPeso(row.principal),
        interest: formatPeso(row.interest),
        balance: formatPeso(row.balance),
      })),
      rights: [
        t(`quote.disclosure.feeTiming.${statement.product}`),
        t('quote.disclosure.noOtherCharges'),
        t('quote.disclosure.earlyPayoff'),
      ],
    };
  }

  function buildDocument(statement: Statement): HtmlDocument {
    const { introduction, sections, schedule, rights } =
      buildContent(statement);
    const columns = [
      'dueDate',
      'amountDue',
      'principal',
      'interest',
      'balance',
    ] as const;
    return {
      title: t('quote.disclosure.title'),
      paragraphs: [introduction, ...rights],
      sections: [
        ...sections.map(({ title, rows }) => ({
          title,
          rows: rows.map(({ label, value }) => [label, value]),
        })),
        {
          title: t('quote.schedule.title'),
          header: columns.map((column) =>
            t(`quote.disclosure.columns.${column}`)
          ),
          rows: schedule.map((row) => columns.map((column) => row[column])),
        },
      ],
    };
  }

  return { buildContent, buildDocument };
}
