import { act, waitFor } from '@testing-library/react-native';
import { renderHookWithProviders } from '../../test/render';
import { usePagedQuery } from './usePagedQuery';

test('appends each page and stops at the last cursor', async () => {
  const fetchPage = jest.fn(({ cursor }: { cursor?: string }) =>
    Promise.resolve({
      data:
        cursor === 'second'
          ? { items: [3], nextCursor: null }
          : { items: [1, 2], nextCursor: 'second' },
    })
  );
  const { result } = await renderHookWithProviders(() =>
    usePagedQuery({ queryKey: ['numbers'], fetchPage })
  );
  await waitFor(() => expect(result.current.data).toEqual([1, 2]));

  await act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.data).toEqual([1, 2, 3]));
  await act(() => result.current.loadMore());

  expect(fetchPage).toHaveBeenCalledTimes(2);
});
