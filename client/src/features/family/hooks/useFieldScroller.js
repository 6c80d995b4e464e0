import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';

// The part of the window that the header, the footer and an open keyboard leave to the form.
const VISIBLE_FRACTION = 0.3;

/** Scrolls a form's field, with its error, into the area that the keyboard leaves visible. */
export function useFieldScroller() {
  const scrollRef = useRef(null);
  const layoutsByField = useRef({});
  const visibleHeight = useWindowDimensions().height * VISIBLE_FRACTION;

  return {
    scrollRef,

    /** Returns the `onLayout` handler of `field`, a direct child of the scroll view. */
    trackField(field) {
      return ({ nativeEvent }) => {
        layoutsByField.current[field] = nativeEvent.layout;
      };
    },

    revealField(field) {
      const { y = 0, height = 0 } = layoutsByField.current[field] ?? {};
      scrollRef.current.scrollTo({ y: Math.max(0, Math.min(y, y + height - visibleHeight)) });
    },
  };
}
