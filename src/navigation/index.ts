// What screens use. The navigators import every feature, so they are not here.
export { useOpenLink } from './OpenLinkContext';
export { describeTab, tabNavigatorProps } from './tabOptions';
export type { RootParamList, ScreenProps, TabScreenProps } from './types';
export { useOpenTab } from './useOpenTab';
