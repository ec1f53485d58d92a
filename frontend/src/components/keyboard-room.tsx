// Takes up as much of a column as the keyboard covers, so that what stands above it stays in sight.
import { type ReactElement, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDevice } from '@/src/device/device';

/** With less of the window left than this, as on a phone held sideways, there is no room to give. */
const LEAST_LEFT = 340;

export function KeyboardRoom(): ReactElement {
  const { onChange, height } = useDevice().keyboard;
  const covered = useSyncExternalStore(onChange, height);
  const left = useWindowDimensions().height - covered;
  const wanted = covered > 0 && left >= LEAST_LEFT;
  const room = useRef<View>(null);
  const [foot, setFoot] = useState(0);
  useEffect(() => {
    if (wanted) room.current?.measure((_x, _y, _width, taken, _pageX, top) => setFoot(top + taken));
  }, [wanted, left]);
  return <View ref={room} collapsable={false} style={{ height: wanted ? Math.max(foot - left, 0) : 0 }} />;
}
