// A scrolling list that keeps in sight the row that the arrow keys have reached.
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

/** Its `count` rows are taken to be about equally high. */
export function FollowingScroll({
  row,
  count,
  children,
}: {
  row: number;
  count: number;
  children: ReactNode;
}): ReactElement {
  const list = useRef<ScrollView>(null);
  const [inSight, setInSight] = useState(0);
  const [whole, setWhole] = useState(0);
  useEffect(() => {
    const middle = (whole * (row + 0.5)) / Math.max(count, 1);
    list.current?.scrollTo({ y: Math.max(middle - inSight / 2, 0), animated: false });
  }, [row, count, whole, inSight]);
  return (
    <ScrollView
      ref={list}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setInSight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setWhole(height)}
    >
      {children}
    </ScrollView>
  );
}
