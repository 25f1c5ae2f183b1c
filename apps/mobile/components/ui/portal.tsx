import {
  useId,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { create } from 'zustand';

export const PORTAL_EXIT_DURATION_MS = 220;
const PORTAL_EXITING = FadeOut.duration(PORTAL_EXIT_DURATION_MS);

const usePortalStore = create<{ nodesById: Record<string, ReactNode> }>(() => ({ nodesById: {} }));

/**
 * Renders `children` above the navigator. Unlike a native modal on iOS, a portal can open while
 * another one closes, and does not block the system's pickers and share sheet.
 */
export function Portal({ children }: PropsWithChildren): null {
  const portalId = useId();

  // A KeyboardAvoidingView that mounts above an open keyboard gets no event and stays covered.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useLayoutEffect(() => {
    usePortalStore.setState(({ nodesById }) => ({
      nodesById: { ...nodesById, [portalId]: children },
    }));
  }, [portalId, children]);

  useLayoutEffect(
    () => () =>
      usePortalStore.setState(({ nodesById }) => ({
        nodesById: Object.fromEntries(Object.entries(nodesById).filter(([id]) => id !== portalId)),
      })),
    [portalId],
  );

  return null;
}

/** Hides from screen readers whatever the topmost portal covers. */
export function PortalHost({ children }: PropsWithChildren): ReactElement {
  const entries = Object.entries(usePortalStore((state) => state.nodesById));
  return (
    <>
      {/* A collapsable view would be recreated, with the navigator, when `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={entries.length > 0} style={{ flex: 1 }}>
        {children}
      </View>
      {entries.map(([portalId, node], entryIndex) => (
        <Animated.View
          key={portalId}
          collapsable={false}
          exiting={PORTAL_EXITING}
          aria-hidden={entryIndex < entries.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {node}
        </Animated.View>
      ))}
    </>
  );
}
