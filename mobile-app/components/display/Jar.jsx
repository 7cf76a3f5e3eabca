import Svg, { Circle, Path, Rect } from 'react-native-svg';

const VIEW_WIDTH = 80;
const VIEW_HEIGHT = 100;
const GLASS_PATH =
  'M23 16h34v5c0 7 19 10 19 25v35c0 10-6 16-16 16H20C10 97 4 91 4 81V46c0-15 19-18 19-25z';
const PLUM_RADIUS = 9.5;
const PLUM_COLORS = ['#FCD34D', '#F9A8D4', '#DDD6FE'];
// In the order in which the jar fills.
const PLUM_CENTERS = [
  [40, 85],
  [21, 83],
  [59, 83],
  [31, 68],
  [50, 68],
  [15.5, 57],
  [64.5, 56],
  [40, 52],
  [25, 40],
  [55, 39.5],
];

/**
 * The jar of plums, which is also the logo. It is decorative.
 *
 * @param {object} props
 * @param {string} props.color The colour of the lid and the glass.
 * @param {number} [props.fillLevel] From 0 to 1.
 * @param {number} [props.height]
 */
export default function Jar({ color, fillLevel = 0.8, height = VIEW_HEIGHT }) {
  const plumCount = Math.ceil(Math.max(0, fillLevel) * PLUM_CENTERS.length);

  return (
    <Svg
      aria-hidden
      width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path
        d={GLASS_PATH}
        fill={color}
        fillOpacity={0.14}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Rect x={18} y={2} width={44} height={11} rx={5} fill={color} />
      {PLUM_CENTERS.slice(0, plumCount).map(([x, y], index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={PLUM_RADIUS}
          fill={PLUM_COLORS[index % PLUM_COLORS.length]}
        />
      ))}
    </Svg>
  );
}
