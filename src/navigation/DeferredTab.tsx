import { useIsFocused } from '@react-navigation/native';
import {
  useDeferredValue,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';

interface DeferredTabProps {
  placeholder: ReactElement;
  children: ReactElement;
}

/**
 * Shows `placeholder` until the tab's first focus, so that the switch itself
 * mounts nothing. `children` then mount in a background render, and stay.
 */
function DeferredTab({ placeholder, children }: DeferredTabProps) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  const isReady = useDeferredValue(hasBeenFocused, false);
  return isReady ? children : placeholder;
}

/** Creates the `layout` prop of a tab whose screen mounts on its first visit. */
export function createDeferredLayout(Placeholder: ComponentType) {
  // One element for every render, so that a change of focus does not render it again.
  const placeholder = <Placeholder />;
  return ({ children }: { children: ReactElement }) => (
    <DeferredTab placeholder={placeholder}>{children}</DeferredTab>
  );
}
