import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme';
import { HEXAGON } from './TierBadge';

/**
 * The hive that the tiers are named after, faint on a gradient. Each of `cells` is
 * [column, row, opacity], with odd rows at half columns; `frame` sizes the drawing.
 */
export function Honeycomb({ cells, ...frame }) {
  const { onPrimary } = useColors();
  return (
    <Svg {...frame}>
      {cells.map(([column, row, opacity = 0.06]) => (
        <Path
          key={`${column} ${row}`}
          d={HEXAGON}
          transform={`translate(${column * 92} ${row * 79})`}
          fill={onPrimary}
          opacity={opacity}
        />
      ))}
    </Svg>
  );
}
