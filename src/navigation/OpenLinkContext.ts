import { createContext, useContext } from 'react';

export const OpenLinkContext = createContext<(url: string) => void>(
  () => undefined
);

/** Opens a `gaan://` link inside the app. Unknown links are ignored. */
export function useOpenLink() {
  return useContext(OpenLinkContext);
}
