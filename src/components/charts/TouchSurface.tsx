import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface TouchSurfaceProps {
  /** Receives coordinates relative to the surface. */
  onTouch: (x: number, y: number) => void;
  children: ReactNode;
}

/** Reports a touch on release, so that a scroll that starts here selects nothing. */
export function TouchSurface({ onTouch, children }: TouchSurfaceProps): ReactElement {
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onTouch(nativeEvent.locationX, nativeEvent.locationY)
      }
    >
      {/* Touch coordinates are relative to the touched view, so the children must not be one. */}
      <View pointerEvents="none">{children}</View>
    </View>
  );
}
