import { useQuery } from '@tanstack/react-query';
import { ActionButton, Section } from '../controls';
import { devApi } from '../devApi';

const HOUR_MS = 3_600_000;
const STEPS = {
  '+1 hour': HOUR_MS,
  '+1 day': 24 * HOUR_MS,
  '+7 days': 7 * 24 * HOUR_MS,
  '+30 days': 30 * 24 * HOUR_MS,
};

const manilaFormat = new Intl.DateTimeFormat('en-PH', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Asia/Manila',
});

export function ClockSection() {
  const { data: now, error } = useQuery({
    queryKey: ['clock'],
    queryFn: () => devApi.fetchClock(),
  });
  return (
    <Section title="Server clock" error={error}>
      {now && <p>{manilaFormat.format(new Date(now))} in Manila</p>}
      <div className="buttons">
        {Object.entries(STEPS).map(([label, durationMs]) => (
          <ActionButton
            key={label}
            label={label}
            action={() => devApi.advanceClock(durationMs)}
          />
        ))}
      </div>
    </Section>
  );
}
