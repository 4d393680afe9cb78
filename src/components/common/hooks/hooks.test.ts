import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useCountdown } from './useCountdown';
import { useCountUp } from './useCountUp';

const EXPIRES_AT = '2027-05-10T00:30:00Z';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-05-10T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTime(durationMs));
}

describe('useCountdown', () => {
  test('counts down each second', async () => {
    const { result } = await renderHook(() => useCountdown(EXPIRES_AT));
    await advanceTime(19_000);
    expect(result.current.label).toBe('29:41');
  });

  test('expires at the deadline', async () => {
    const { result } = await renderHook(() => useCountdown(EXPIRES_AT));
    await advanceTime(30 * 60_000);
    expect(result.current.isExpired).toBe(true);
  });

  test('measures from the server clock', async () => {
    const { result } = await renderHook(() =>
      useCountdown(EXPIRES_AT, 600_000)
    );
    expect(result.current.label).toBe('20:00');
  });

  test('never expires without a deadline', async () => {
    const { result } = await renderHook(() => useCountdown(null));
    expect(result.current.isExpired).toBe(false);
  });
});

describe('useCountUp', () => {
  test('rises from zero to the exact amount', async () => {
    const { result } = await renderHook(() => useCountUp('34992.57', true));
    expect(String(result.current)).toBe('0');
    await advanceTime(1000);
    expect(result.current).toBe('34992.57');
  });

  test('shows the amount at once under Reduce Motion', async () => {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValueOnce(true);
    const { result } = await renderHook(() => useCountUp('34992.57', true));
    expect(result.current).toBe('34992.57');
  });
});
