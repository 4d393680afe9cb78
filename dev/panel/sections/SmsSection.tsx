import { useQuery } from '@tanstack/react-query';
import { Section } from '../controls';
import { devApi } from '../devApi';

const VISIBLE_MESSAGE_COUNT = 2;

export function SmsSection() {
  const { data: messages, error } = useQuery({
    queryKey: ['sms'],
    queryFn: () => devApi.fetchSmsMessages(),
  });
  return (
    <Section title="Sign-in codes" error={error}>
      {messages?.length === 0 && (
        <p>Type any mobile number in the app; its SMS appears here.</p>
      )}
      {messages
        ?.slice(0, VISIBLE_MESSAGE_COUNT)
        .map(({ phone, body }, index) => (
          <p key={index}>
            <strong>{phone}</strong> {body}
          </p>
        ))}
    </Section>
  );
}
