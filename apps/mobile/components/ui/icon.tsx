import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDirection } from '@/lib/i18n';
import { RADII, usePalette, type Tone } from '@/lib/theme';

import { getContentColor, type ContentColor } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  /** A theme value that replaces `color`, for surfaces that `ContentColor` does not cover. */
  tint?: string;
}

/** A decorative glyph. Names with `back` or `forward` mirror in right-to-left layouts. */
export function Icon({ name, size = 20, color = 'text', tint }: IconProps): ReactElement {
  const palette = usePalette();
  const isMirrored = useDirection() === 'rtl' && /-(back|forward)/.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? getContentColor(palette, color)}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'primary', size = 44 }: IconTileProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].background;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADII.tile,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}
