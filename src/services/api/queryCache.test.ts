import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient, invalidateTopic } from './queryCache';

test('refetches a query whose first response predates a live event', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest
    .fn<Promise<string>, []>()
    .mockResolvedValueOnce('pending')
    .mockResolvedValueOnce('succeeded');
  const queryKey = ['payment'];
  const unsubscribe = new QueryObserver(queryClient, {
    queryKey,
    queryFn,
    gcTime: Infinity,
  }).subscribe(jest.fn());

  await invalidateTopic(queryClient, 'account');

  expect(queryClient.getQueryData(queryKey)).toBe('succeeded');
  unsubscribe();
});
