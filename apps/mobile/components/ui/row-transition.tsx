import type { PropsWithChildren, ReactElement } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

const ENTERING = FadeIn.duration(240);
const EXITING = FadeOut.duration(160);

/** Fades `children` in and out. Reanimated skips both under the system's reduced motion. */
export function RowTransition({ children }: PropsWithChildren): ReactElement {
  return (
    <Animated.View entering={ENTERING} exiting={EXITING}>
      {children}
    </Animated.View>
  );
}
