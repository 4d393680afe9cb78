import Config from 'react-native-config';
import { version } from '../../../app.json';
import type { AppConfig } from '../types';

export function readConfig(): AppConfig {
  const apiUrl = Config.API_URL?.trim() ?? '';
  if (!/^https?:\/\/[^/]/.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http(s) URL, but is "${apiUrl}". Set it in .env and rebuild the native app.`
    );
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion: version };
}
