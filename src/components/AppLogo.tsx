import type { ReactNode } from 'react';
import { View } from 'react-native';

import { APP_ICON_SHAPES, APP_ICON_VIEW_BOX_SIZE } from '../lib/theme/appIcon';

export function AppLogo({ size }: { size: number }): ReactNode {
  const scale = size / APP_ICON_VIEW_BOX_SIZE;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {APP_ICON_SHAPES.map((shape, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: shape.x * scale,
            top: shape.y * scale,
            width: shape.width * scale,
            height: shape.height * scale,
            borderRadius: shape.radius * scale,
            backgroundColor: shape.color,
          }}
        />
      ))}
    </View>
  );
}
