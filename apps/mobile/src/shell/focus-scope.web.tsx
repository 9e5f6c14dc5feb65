import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type FocusEvent, type ReactNode } from 'react';

const SCOPE_STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 0,
};

/** False while the tab bar or an auto-focused field holds the keyboard focus. */
function isKeyboardFocusLost(): boolean {
  return document.activeElement?.matches('body, [inert], [inert] *') ?? true;
}

/**
 * Removes a covered screen from the tab order and the accessibility tree. The keyboard focus moves into a screen
 * that opens, and returns to the control that had it when that screen closes.
 */
export function FocusScope({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const scopeRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isFocused || !isKeyboardFocusLost()) return;
    const target = lastFocusedRef.current?.isConnected ? lastFocusedRef.current : scopeRef.current;
    target?.focus({ preventScroll: true });
  }, [isFocused]);

  function recordFocus({ currentTarget, target }: FocusEvent<HTMLElement>) {
    // React also bubbles events from sheets, which are outside this element.
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  return (
    <div ref={scopeRef} tabIndex={-1} inert={!isFocused} onFocus={recordFocus} style={SCOPE_STYLE}>
      {children}
    </div>
  );
}
