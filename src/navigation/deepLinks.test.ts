import { parseDeepLink } from './deepLinks';

test('opens a stack screen with its path params only', () => {
  expect(parseDeepLink('gaan://loans/abc/pay?isPayoff=true')?.payload).toEqual(
    expect.objectContaining({ name: 'Pay', params: { loanId: 'abc' } })
  );
});

test('opens a tab by returning to the tabs', () => {
  expect(parseDeepLink('gaan://chat')?.payload).toMatchObject({
    name: 'Tabs',
    params: { screen: 'Chat' },
    pop: true,
  });
});

test.each([
  'https://example.com/loans/abc',
  'gaan://unknown',
  'gaan://loans/%E0%A4%A',
])('ignores %s', (url) => {
  expect(parseDeepLink(url)).toBeNull();
});
