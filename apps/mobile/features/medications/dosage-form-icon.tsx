import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getAccentColor, usePalette } from '@/lib/theme';

import type { DosageForm } from './medication.types';

interface Glyph {
  /** Filled in the foreground colour. Paths use a 24 × 24 grid. */
  shape: string;
  /** Stroked in the foreground colour. */
  lines?: string;
  /** Stroked in the tile's colour, on top of `shape`. */
  cutouts?: string;
  isDiagonal?: boolean;
}

const GLYPHS: Record<DosageForm, Glyph> = {
  tablet: { shape: 'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18z', cutouts: 'M12 2v20', isDiagonal: true },
  capsule: {
    shape: 'M7 6a5 5 0 0 1 10 0v12a5 5 0 0 1-10 0z',
    cutouts: 'M6 12h12',
    isDiagonal: true,
  },
  drops: {
    shape: 'M12 2c3 4 7 8 7 13a7 7 0 0 1-14 0c0-5 4-9 7-13z',
    cutouts: 'M8.5 15a3.5 3.5 0 0 0 3.5 3.5',
  },
  liquid: {
    shape: 'M8 1.5h8v3.5H8zM9.5 6.2h5L18 10v10a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V10z',
    cutouts: 'M12 12.5v5M9.5 15h5',
  },
  injection: {
    shape: 'M8.5 5h7v11l-2 2.5h-3l-2-2.5z',
    lines: 'M9 0.5h6M12 0.5V5M7 5h10M12 18v6.5',
    cutouts: 'M8 9.5h3.5M8 13h3.5',
    isDiagonal: true,
  },
  inhaler: {
    shape: 'M6.5 1.5h5V5h-5zM5 6.2h8V14h7v8H9a4 4 0 0 1-4-4z',
    cutouts: 'M16.5 13v10',
  },
  cream: {
    shape: 'M6 1.5h12L15.5 17h-7zM9.5 18.2h5V23h-5z',
    cutouts: 'M5 5h14',
    isDiagonal: true,
  },
  patch: {
    shape: 'M7 3.5a3 3 0 0 1 3-3h4a3 3 0 0 1 3 3v17a3 3 0 0 1-3 3h-4a3 3 0 0 1-3-3z',
    cutouts: 'M6 7.5h12M6 16.5h12M10.3 12h.01M13.7 12h.01',
    isDiagonal: true,
  },
  other: { shape: 'M9 3h6v6h6v6h-6v6H9v-6H3V9h6z' },
};

interface DosageFormIconProps {
  form: DosageForm;
  colorIndex: number;
  size?: number;
}

/** A decorative tile with the glyph of a dosage form. */
export function DosageFormIcon({ form, colorIndex, size = 48 }: DosageFormIconProps): ReactElement {
  const foreground = usePalette().onPrimary;
  const backgroundColor = getAccentColor(colorIndex);
  const { shape, lines, cutouts, isDiagonal } = GLYPHS[form];
  const strokeProps = { fill: 'none', strokeWidth: 1.7, strokeLinecap: 'round' } as const;
  const transform = isDiagonal ? 'rotate(45 12 12)' : undefined;
  return (
    <View aria-hidden style={{ backgroundColor, borderRadius: size * 0.3 }}>
      <Svg width={size} height={size} viewBox="-8 -8 40 40">
        <Path d={shape} fill={foreground} transform={transform} />
        {lines && <Path d={lines} stroke={foreground} transform={transform} {...strokeProps} />}
        {cutouts && (
          <Path d={cutouts} stroke={backgroundColor} transform={transform} {...strokeProps} />
        )}
      </Svg>
    </View>
  );
}
