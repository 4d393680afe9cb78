import { Fragment } from 'react';
import { DetailRow, Divider, ListCard } from '../../common';
import type { DetailRowData } from '../hooks/useReceiptRows';

export function DetailCard({ rows }: { rows: DetailRowData[] }) {
  return (
    <ListCard hasDividers={false}>
      {rows.map((row, index) => (
        <Fragment key={index}>
          {row.isTotal && <Divider />}
          <DetailRow {...row} />
        </Fragment>
      ))}
    </ListCard>
  );
}
