// What screens use. The navigators import every feature, so they are not here.
export { useOpenLink } from './OpenLinkContext';
export { describeTab, renderTabBar, TAB_SCREEN_OPTIONS } from './tabOptions';
export type { RootParamList, ScreenProps, TabScreenProps } from './types';
export { useOpenTab } from './useOpenTab';
