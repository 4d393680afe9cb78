import { configure } from '@testing-library/react-native';
import { i18n } from '../src/locales';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  await i18n.changeLanguage('en');
});
