import { createContext, useCallback, useRef } from 'react';

import { spacing } from '../theme/tokens';

/** Holds the `scrollIntoView` of the enclosing screen or sheet. */
export const ScrollIntoViewContext = createContext(null);

/** Returns refs for a ScrollView and its content, and a function that scrolls to a view in it. */
export function useScrollIntoView() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollIntoView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(y - spacing.xl, 0) }),
    );
  }, []);

  return { scrollRef, contentRef, scrollIntoView };
}
