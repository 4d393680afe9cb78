import { ActionButton, Section } from '../controls';
import { devApi } from '../devApi';

export function RemindersSection() {
  return (
    <Section title="Reminders">
      <p>For the next payment of the borrower who signed in last.</p>
      <div className="buttons">
        <ActionButton
          label="Send a reminder"
          action={() => devApi.post('/dev/reminders', {})}
        />
      </div>
    </Section>
  );
}
