import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '../../../src/types';
import { formatPeso } from '../../../src/utils/money';
import { ActionButton, Section } from '../controls';
import { devApi } from '../devApi';

type Transaction = Schemas['GatewayTransaction'];

const LISTED_TRANSACTION_COUNT = 6;

const BEHAVIOR_LABELS = {
  accept: 'Accept',
  refuse: 'Refuse',
  unreachable: 'Time out',
  lose_response: 'Lose response',
};

interface GatewaySettings {
  autoDisburse: boolean;
  gatewayBehavior: keyof typeof BEHAVIOR_LABELS;
}

function TransactionRow({ transaction }: { transaction: Transaction }) {
  const { kind, amount, status, reference } = transaction;
  const sendEvent = (event: object) => () =>
    devApi.post('/dev/gateway/events', { paymentId: reference, ...event });
  return (
    <>
      <span>
        {formatPeso(amount)} {kind.replace('_', ' ')}, {status}
      </span>
      <div className="buttons">
        <ActionButton
          label="Complete"
          action={sendEvent({ status: 'succeeded' })}
        />
        <ActionButton
          label="Complete, no callback"
          action={sendEvent({ status: 'succeeded', skipCallback: true })}
        />
        {status === 'pending' && (
          <ActionButton label="Fail" action={sendEvent({ status: 'failed' })} />
        )}
      </div>
    </>
  );
}

export function GatewaySection() {
  const { data: settings } = useQuery({
    queryKey: ['settings'],
    queryFn: () => devApi.get<GatewaySettings>('/dev/settings'),
  });
  const { data: transactions, error } = useQuery({
    queryKey: ['gatewayTransactions'],
    queryFn: () =>
      devApi.get<{ items: Transaction[] }>('/dev/gateway/transactions'),
    select: ({ items }) =>
      items
        .filter(({ status }) => status !== 'succeeded')
        .slice(0, LISTED_TRANSACTION_COUNT),
  });

  return (
    <Section title="Gateway" error={error}>
      {settings && (
        <>
          <span>
            New calls: {BEHAVIOR_LABELS[settings.gatewayBehavior].toLowerCase()}
            .
          </span>
          <div className="buttons">
            {Object.entries(BEHAVIOR_LABELS)
              .filter(([behavior]) => behavior !== settings.gatewayBehavior)
              .map(([gatewayBehavior, label]) => (
                <ActionButton
                  key={gatewayBehavior}
                  label={label}
                  action={() =>
                    devApi.post('/dev/settings', { gatewayBehavior })
                  }
                />
              ))}
          </div>
          <div className="row">
            <span>
              {settings.autoDisburse
                ? 'Payouts complete by themselves.'
                : 'Payouts wait for you.'}
            </span>
            <ActionButton
              label={settings.autoDisburse ? 'Hold payouts' : 'Release payouts'}
              action={() =>
                devApi.post('/dev/settings', {
                  autoDisburse: !settings.autoDisburse,
                })
              }
            />
          </div>
        </>
      )}
      {transactions?.map((transaction) => (
        <TransactionRow key={transaction.reference} transaction={transaction} />
      ))}
      {transactions?.length === 0 && <p>No transaction is pending.</p>}
    </Section>
  );
}
