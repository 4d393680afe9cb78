import { act, waitFor } from '@testing-library/react-native';
import { renderHookWithProviders } from '../../test/render';
import { createTestServer } from '../../test/server';
import { useMoneyMutation } from './useMoneyMutation';

// The hook treats every POST alike, so the simplest route stands in.
const PATH = '/auth/code';
const VARIABLES = { body: { phone: '09171234567' } };

test('retries from the same screen with the same Idempotency-Key', async () => {
  const server = createTestServer().refuse('post', PATH, 'internal_error', 500);
  const { result } = await renderHookWithProviders(
    () => useMoneyMutation(PATH),
    { server }
  );
  const send = () =>
    act(() => expect(result.current.mutateAsync(VARIABLES)).rejects.toThrow());

  await send();
  await send();

  const keys = server
    .getRequests('post', PATH)
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('refetches account queries after a success', async () => {
  const { result, server } = await renderHookWithProviders(() =>
    useMoneyMutation(PATH)
  );

  const response = await act(() => result.current.mutateAsync(VARIABLES));

  expect(response.phone).toBe('+639171234567');
  await waitFor(() => expect(server.getRequests('get', '/me')).toHaveLength(1));
});
