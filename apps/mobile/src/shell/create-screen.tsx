import { useIsFocused, type Route } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { ScreenDefinition } from '../platform/navigation/feature';
import { createLazyComponent } from '../ui/create-lazy-component';
import { AccessGate } from './access-gate';
import { ErrorBoundary } from './error-boundary';
import { FailedScreen, LoadingScreen } from './fallback-screens';
import { FocusScope } from './focus-scope';

export interface RouteProps {
  route: Route<string>;
}

function getPathParams(path: string, params: object = {}) {
  return Object.entries(params).filter(([name]) => path.split('/').includes(`:${name}`));
}

/** A link puts Home under its screen. This keeps Home from loading its data and video until it is shown. */
function MountOnFirstFocus({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? children : null;
}

export function createScreen({ path, access, load }: ScreenDefinition<RouteProps>) {
  const Content = createLazyComponent(load, <LoadingScreen />);

  return function FeatureScreen(props: RouteProps) {
    // A link to another record reuses the open route, so the key discards the previous record's state.
    const recordKey = JSON.stringify(getPathParams(path, props.route.params));
    return (
      <FocusScope key={recordKey}>
        <ErrorBoundary source={props.route.name} renderFallback={(retry) => <FailedScreen onRetry={retry} />}>
          <AccessGate access={access}>
            <MountOnFirstFocus>
              <Content {...props} />
            </MountOnFirstFocus>
          </AccessGate>
        </ErrorBoundary>
      </FocusScope>
    );
  };
}
