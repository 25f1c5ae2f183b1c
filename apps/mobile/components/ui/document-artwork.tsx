import type { ReactElement } from 'react';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import { ARTWORK_COLORS } from '@/lib/theme';

const JARGON_LINE_OFFSETS = [44, 56, 68, 80, 92];
const PLAIN_LINES = [
  { y: 68, endX: 122 },
  { y: 82, endX: 118 },
  { y: 96, endX: 122 },
  { y: 110, endX: 100 },
];

/** A dense report behind a plain one. Drawn for the gradient. */
export function DocumentArtwork({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 150 150">
      <G transform="rotate(-10 50 76)">
        <Rect
          x={10}
          y={22}
          width={78}
          height={104}
          rx={12}
          fill={ARTWORK_COLORS.paper}
          opacity={0.3}
        />
        {JARGON_LINE_OFFSETS.map((y) => (
          <Line
            key={y}
            x1={22}
            x2={74}
            y1={y}
            y2={y}
            stroke={ARTWORK_COLORS.paper}
            strokeOpacity={0.6}
            strokeWidth={3.5}
            strokeDasharray="7 6"
            strokeLinecap="round"
          />
        ))}
      </G>
      <G transform="rotate(6 94 82)">
        <Rect x={52} y={28} width={84} height={110} rx={12} fill={ARTWORK_COLORS.paper} />
        <Line
          x1={68}
          x2={100}
          y1={50}
          y2={50}
          stroke={ARTWORK_COLORS.ink}
          strokeWidth={7}
          strokeLinecap="round"
        />
        {PLAIN_LINES.map(({ y, endX }) => (
          <Line
            key={y}
            x1={67}
            x2={endX}
            y1={y}
            y2={y}
            stroke={ARTWORK_COLORS.line}
            strokeWidth={5}
            strokeLinecap="round"
          />
        ))}
      </G>
      <Path
        d="M130 10l4.5 11.5L146 26l-11.5 4.5L130 42l-4.5-11.5L114 26l11.5-4.5z"
        fill={ARTWORK_COLORS.spark}
      />
    </Svg>
  );
}
