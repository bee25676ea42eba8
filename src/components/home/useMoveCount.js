import { useRef, useState } from 'react';

/** Returns `[moveCount, onLayout]`: how often the view with `onLayout` has moved vertically in its parent. */
export function useMoveCount() {
  const lastYRef = useRef(null);
  const [moveCount, setMoveCount] = useState(0);

  function onLayout({ nativeEvent: { layout } }) {
    if (lastYRef.current !== null && lastYRef.current !== layout.y) {
      setMoveCount(count => count + 1);
    }
    lastYRef.current = layout.y;
  }

  return [moveCount, onLayout];
}
