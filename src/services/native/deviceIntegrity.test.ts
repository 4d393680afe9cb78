import JailMonkey from 'jail-monkey';
import { deviceIntegrity } from './deviceIntegrity';

jest.mock('jail-monkey', () => ({ isJailBroken: jest.fn() }));

test.each([true, false])('reports isJailBroken=%p', (isJailBroken) => {
  jest.mocked(JailMonkey.isJailBroken).mockReturnValue(isJailBroken);

  expect(deviceIntegrity.isRooted()).toBe(isJailBroken);
});
