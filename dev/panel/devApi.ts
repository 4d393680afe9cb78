import { readApiUrl } from '../../src/services/browser';
import { DevApi } from '../DevApi';

export const devApi = new DevApi(readApiUrl());
