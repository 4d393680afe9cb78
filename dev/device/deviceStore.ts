import { useSyncExternalStore } from 'react';
import {
  DEFAULT_DEVICE_STATE,
  DEVICE_STATE_KEY,
  type DeviceState,
} from './deviceState';

// localStorage carries the state across reloads, and its `storage` event
// carries it between the panel's document and the phone's iframe.
const listeners = new Set<() => void>();
let state = readStoredState();

function readStoredState(): DeviceState {
  const stored = localStorage.getItem(DEVICE_STATE_KEY) ?? '{}';
  return { ...DEFAULT_DEVICE_STATE, ...(JSON.parse(stored) as object) };
}

function reloadState(): void {
  state = readStoredState();
  listeners.forEach((listener) => listener());
}

window.addEventListener('storage', ({ key }) => {
  if (key === DEVICE_STATE_KEY) {
    reloadState();
  }
});

export function getDeviceState(): DeviceState {
  return state;
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  const updated = { ...readStoredState(), ...changes };
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(updated));
  reloadState();
}

export function subscribeToDevice(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useDeviceState(): DeviceState {
  return useSyncExternalStore(subscribeToDevice, getDeviceState);
}
