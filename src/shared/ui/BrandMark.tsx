import type {ReactElement} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

/** The logo: a route that winds between two shelves. */
export function BrandMark({size}: {size: number}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect x={15} y={20} width={10} height={38} rx={5} fill="#F5C242" />
      <Rect x={39} y={6} width={10} height={38} rx={5} fill="#F2706B" />
      <Path
        d="M8 54V21a12 12 0 0 1 24 0v22a12 12 0 0 0 24 0V10"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={8} cy={54} r={5} fill="#FFFFFF" />
      <Circle cx={56} cy={10} r={5} fill="#FFFFFF" />
    </Svg>
  );
}
