// In a browser the navigators hide a screen with `display: none`, so going back lays it out again.
// These props make them keep every screen displayed, and hide it with `content-visibility`, which keeps its layout.
import { useIsFocused, useNavigationState, type NavigationState, type Route } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { stackRoutes } from './routes';

const SHOWN_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  // Hiding applies this containment too, and a change of containment would invalidate the layout.
  contain: 'strict',
};
const HIDDEN_STYLE: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...SHOWN_STYLE, contentVisibility: 'hidden' }
  : { display: 'none' };

const transparentRouteNames = stackRoutes.filter((route) => route.presentation).map((route) => route.name);

function isUnderOpaqueScreen({ routes }: NavigationState, routeKey: string): boolean {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  return routes.slice(routeIndex + 1).some(({ name }) => !transparentRouteNames.includes(name));
}

function isInactiveTab({ routes, index }: NavigationState, routeKey: string): boolean {
  return routes[index]?.key !== routeKey;
}

interface LayoutProps {
  route: Route<string>;
  children: ReactElement;
}

interface ScreenContainerProps extends LayoutProps {
  shouldHide: (state: NavigationState, routeKey: string) => boolean;
}

function ScreenContainer({ route, shouldHide, children }: ScreenContainerProps) {
  const isCovered = useNavigationState((state) => shouldHide(state, route.key));
  // The state arrives one render after the focus, too late for FocusScope to focus a control in this screen.
  const isFocused = useIsFocused();
  const isHidden = isCovered && !isFocused;
  const containerRef = useRef<HTMLDivElement>(null);

  // A tap on text leaves a caret. While that is hidden, Chromium searches every hidden screen for it on each frame.
  useEffect(() => {
    const selection = getSelection();
    if (isHidden && selection && containerRef.current?.contains(selection.anchorNode))
      selection.removeAllRanges();
  }, [isHidden]);

  return (
    <div ref={containerRef} style={isHidden ? HIDDEN_STYLE : SHOWN_STYLE}>
      {children}
    </div>
  );
}

export const stackNavigatorProps = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: (props: LayoutProps) => <ScreenContainer {...props} shouldHide={isUnderOpaqueScreen} />,
};

export const tabNavigatorProps = {
  screenOptions: { headerShown: false },
  detachInactiveScreens: false,
  screenLayout: (props: LayoutProps) => <ScreenContainer {...props} shouldHide={isInactiveTab} />,
};
