import { useQuery } from '@tanstack/react-query';
import { ActionButton, Section } from '../controls';
import { devApi } from '../devApi';

export function SettlementSection() {
  const { data: settings, error } = useQuery({
    queryKey: ['settings'],
    queryFn: () => devApi.get<{ autoSettle: boolean }>('/dev/settings'),
  });
  return (
    <Section title="Settlement" error={error}>
      {settings && (
        <div className="row">
          <span>
            {settings.autoSettle
              ? 'Payments and handovers complete by themselves.'
              : 'Payments and handovers wait for you.'}
          </span>
          <ActionButton
            label={settings.autoSettle ? 'Make manual' : 'Make automatic'}
            action={() => devApi.setAutoSettle(!settings.autoSettle)}
          />
        </div>
      )}
    </Section>
  );
}
