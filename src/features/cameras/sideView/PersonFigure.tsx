import { Path } from 'react-native-svg';

/** A figure 100 units high that stands on the origin. */
const FIGURE_PATH =
  'M0-100a8.5 8.5 0 1 0 0.01 0Z' +
  'M-7-80h14q7 0 7 7v27a3 3 0 0 1-5.5 1v41a3.8 3.8 0 0 1-7.6 0v-38h-1.8v38a3.8 3.8 0 0 1-7.6 0v-41a3 3 0 0 1-5.5-1v-27q0-7 7-7Z';

interface PersonFigureProps {
  x: number;
  groundY: number;
  heightPx: number;
  color: string;
}

export function PersonFigure({ x, groundY, heightPx, color }: PersonFigureProps) {
  return (
    <Path
      d={FIGURE_PATH}
      fill={color}
      transform={`translate(${x} ${groundY}) scale(${heightPx / 100})`}
    />
  );
}
