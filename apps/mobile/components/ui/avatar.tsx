import type { ReactElement } from 'react';

import { getAccentColor } from '@/lib/theme';

import { Column } from './layout';
import { Text } from './text';

interface AvatarProps {
  name: string;
  colorIndex: number;
  size?: number;
}

export function Avatar({ name, colorIndex, size = 44 }: AvatarProps): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: getAccentColor(colorIndex),
      }}
    >
      <Text
        variant={size > 50 ? 'headline' : 'rowTitle'}
        color="onPrimary"
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Text>
    </Column>
  );
}
