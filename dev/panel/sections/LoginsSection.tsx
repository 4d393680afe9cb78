import { useQuery } from '@tanstack/react-query';
import { ActionButton, Section } from '../controls';
import { devApi } from '../devApi';

const getTokenKey = (phone: string) => `dev.token.${phone}`;

/** Reuses the login's last session, since codes are rate-limited per phone. */
async function createLoginEntries(phone: string) {
  const previousToken = localStorage.getItem(getTokenKey(phone)) ?? '';
  return devApi.createSessionEntries(previousToken).catch(async () => {
    const token = await devApi.signIn(phone);
    localStorage.setItem(getTokenKey(phone), token);
    return devApi.createSessionEntries(token);
  });
}

export function LoginsSection({ onRestart }: { onRestart(): void }) {
  const { data: logins, error } = useQuery({
    queryKey: ['logins'],
    queryFn: () => devApi.fetchLogins(),
  });

  async function handleSignIn(phone: string) {
    const entries = await createLoginEntries(phone);
    for (const [key, value] of Object.entries(entries)) {
      localStorage.setItem(key, value);
    }
    onRestart();
  }

  return (
    <Section title="Test logins" error={error}>
      {logins?.map(({ label, phone, pin }) => (
        <div className="row" key={phone}>
          <ActionButton label={label} action={() => handleSignIn(phone)} />
          <span>
            {phone}
            {pin && ` · PIN ${pin}`}
          </span>
        </div>
      ))}
    </Section>
  );
}
