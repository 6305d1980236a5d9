import { useRef } from 'react';

/** After `scrollToAddedItem()`, the list with `scrollProps` scrolls to its end once it has grown. */
export function useScrollToAddedItem() {
  const listRef = useRef(null);
  const isPendingRef = useRef(false);

  function scrollIfPending(_width, contentHeight) {
    if (isPendingRef.current) listRef.current.scrollToOffset({ offset: contentHeight });
    isPendingRef.current = false;
  }

  return {
    scrollProps: { ref: listRef, onContentSizeChange: scrollIfPending },
    scrollToAddedItem: () => {
      isPendingRef.current = true;
    },
  };
}
