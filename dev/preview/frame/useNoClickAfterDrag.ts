// A browser ends a mouse drag with a click. A phone cancels the press once a
// swipe begins, so the preview drops that click.

import { useRef, type DOMAttributes } from 'react';

/** Where a row starts to slide. */
const SWIPE_PX = 10;

export function useNoClickAfterDrag(): DOMAttributes<HTMLElement> {
  const press = useRef({ x: 0, y: 0, isDrag: false });

  return {
    onPointerDownCapture({ clientX: x, clientY: y }) {
      press.current = { x, y, isDrag: false };
    },
    onPointerMoveCapture({ clientX, clientY }) {
      const { x, y } = press.current;
      press.current.isDrag ||= Math.hypot(clientX - x, clientY - y) > SWIPE_PX;
    },
    onClickCapture(event) {
      const isByKeyboard = event.detail === 0;
      if (press.current.isDrag && !isByKeyboard) event.stopPropagation();
    },
  };
}
