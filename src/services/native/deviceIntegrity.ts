import JailMonkey from 'jail-monkey';
import type { DeviceIntegrityService } from '../types';

export const deviceIntegrity: DeviceIntegrityService = {
  isRooted: () => JailMonkey.isJailBroken(),
};
