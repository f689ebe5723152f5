import { useEffect, useState } from 'react';
import { Pressable } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * As the last child of a view, absorbs its touches for DOUBLE_TAP_TIMEOUT_MS after mounting. The
 * second tap of a double tap would otherwise press a control that the first tap rendered.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    isActive && (
      <Pressable aria-hidden tabIndex={-1} className="pointer-events-auto absolute inset-0" />
    )
  );
}
