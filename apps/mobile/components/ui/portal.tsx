import {
  useId,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const usePortalStore = create<{ nodesById: Record<string, ReactNode> }>(() => ({ nodesById: {} }));

/**
 * Renders `children` above the navigator. Unlike a native modal on iOS, a portal can open while
 * another one closes, and does not block the system's pickers and share sheet.
 */
export function Portal({ children }: PropsWithChildren): null {
  const portalId = useId();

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
      <View aria-hidden={entries.length > 0} style={{ flex: 1 }}>
        {children}
      </View>
      {entries.map(([portalId, node], entryIndex) => (
        <View
          key={portalId}
          aria-hidden={entryIndex < entries.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {node}
        </View>
      ))}
    </>
  );
}
