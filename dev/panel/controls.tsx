import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { DeviceState } from '../device/deviceState';
import { updateDeviceState, useDeviceState } from '../device/deviceStore';

interface SectionProps {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function Section({ title, error, children }: SectionProps) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}

interface ActionButtonProps {
  label: string;
  action(): Promise<unknown>;
}

/** Runs `action`, shows its failure, and refreshes the panel's queries. */
export function ActionButton({ label, action }: ActionButtonProps) {
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onSettled: () => queryClient.invalidateQueries(),
  });
  return (
    <>
      <button disabled={isPending} onClick={() => mutate()}>
        {label}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}

interface DeviceSelectProps<Name extends keyof DeviceState> {
  label: string;
  name: Name;
  options: readonly DeviceState[Name][];
}

function formatOption(option: DeviceState[keyof DeviceState]): string {
  if (typeof option === 'boolean') {
    return option ? 'yes' : 'no';
  }
  return String(option).replaceAll('-', ' ');
}

export function DeviceSelect<Name extends keyof DeviceState>({
  label,
  name,
  options,
}: DeviceSelectProps<Name>) {
  const value = useDeviceState()[name];
  return (
    <label>
      {label}
      <select
        value={formatOption(value)}
        onChange={({ target }) =>
          updateDeviceState({ [name]: options[target.selectedIndex] })
        }
      >
        {options.map(formatOption).map((text) => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </label>
  );
}
