import type { Route } from '@react-navigation/native';
import type { ScreenDefinition } from '../platform/navigation/feature';
import { AccessGate } from './access-gate';
import { createLazyComponent } from './create-lazy-component';
import { ErrorBoundary } from './error-boundary';
import { FailedScreen, LoadingScreen } from './fallback-screens';
import { FocusScope } from './focus-scope';

export interface RouteProps {
  route: Route<string>;
}

function getPathParams(path: string, params: object = {}) {
  return Object.entries(params).filter(([name]) => path.split('/').includes(`:${name}`));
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
            <Content {...props} />
          </AccessGate>
        </ErrorBoundary>
      </FocusScope>
    );
  };
}
