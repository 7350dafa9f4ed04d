import { useEffect, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '../constants/metrics';

/**
 * False for one double-tap interval after `content` changes. New content ignores
 * touches meanwhile, or the second tap would press whatever has appeared.
 * Mounting counts as a change if `initialContent` differs from `content`.
 */
export function useIsPastDoubleTap<Content>(
  content: Content,
  initialContent: Content = content,
): boolean {
  const [settledContent, setSettledContent] = useState(initialContent);
  useEffect(() => {
    const timeout = setTimeout(
      () => setSettledContent(content),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [content]);
  return settledContent === content;
}
