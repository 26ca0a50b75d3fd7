import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Less than this out of view is only padding. */
const SLACK = 6;

interface Overflow {
  readonly hasMoreBefore: boolean;
  readonly hasMoreAfter: boolean;
  /** For the `ScrollView`. */
  readonly watchers: Required<
    Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'>
  >;
}

/** Whether a scroll view hides anything, which phones do not show until it is touched. */
export function useOverflow(along: 'width' | 'height'): Overflow {
  const extents = useRef({ view: Infinity, content: 0, offset: 0 });
  const [hasMoreBefore, setMoreBefore] = useState(false);
  const [hasMoreAfter, setMoreAfter] = useState(false);
  const take = (change: Partial<typeof extents.current>): void => {
    const { view, content, offset } = Object.assign(extents.current, change);
    setMoreBefore(Math.min(offset, content - view) > SLACK);
    setMoreAfter(content - view - offset > SLACK);
  };
  return {
    hasMoreBefore,
    hasMoreAfter,
    watchers: {
      onLayout: ({ nativeEvent }) => take({ view: nativeEvent.layout[along] }),
      onContentSizeChange: (width, height) => take({ content: { width, height }[along] }),
      onScroll: ({ nativeEvent }) =>
        take({ offset: nativeEvent.contentOffset[along === 'width' ? 'x' : 'y'] }),
      scrollEventThrottle: 50,
    },
  };
}
