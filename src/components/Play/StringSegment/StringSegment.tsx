import { useId, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { COLORS, GRADIENTS } from '../../../constants/colors';
import type { PanelLayout, StringPosition } from '../../../types/string.type';
import { clamp } from '../../../utils/numbers';
import { toPanelPoint, toTranslation } from '../../../utils/panelGeometry';
import styles, { STRIP_HEIGHT, STRIP_WIDTH } from './StringSegment.style';

interface StringSegmentProps {
  /** The segment runs from this vertex to the next, and is hidden without one. */
  index: number;
  vertices: DerivedValue<StringPosition[]>;
  layout: PanelLayout;
}

const GLOW_LAYERS = [
  { height: 28, opacity: 0.025 },
  { height: 22, opacity: 0.035 },
  { height: 17, opacity: 0.05 },
  { height: 12, opacity: 0.08 },
  { height: 8, opacity: 0.14 },
  { height: 5, opacity: 0.3 },
  { height: 3, opacity: 1 },
];
const CORE_HEIGHT = 1.2;

/** Bounds the strip's magnification for a segment across the string. */
const MIN_STRIP_FRACTION = 0.05;

/**
 * The strip is a static drawing of the whole string. The inner transform crops
 * it to this segment's colors, and the outer one stretches it between the vertices.
 */
export default function StringSegment({
  index,
  vertices,
  layout,
}: StringSegmentProps): ReactElement {
  const gradientId = useId();

  const segmentStyle = useAnimatedStyle(() => {
    const [lower, upper] = vertices.get().slice(index, index + 2);
    if (upper === undefined) {
      return { opacity: 0 };
    }
    const start = toPanelPoint(lower, layout);
    const end = toPanelPoint(upper, layout);
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    return {
      opacity: 1,
      transform: [
        ...toTranslation({ x: start.x + deltaX / 2, y: start.y + deltaY / 2 }),
        { rotate: `${Math.atan2(deltaY, deltaX)}rad` },
        { scaleX: Math.max(Math.hypot(deltaX, deltaY), 1) / STRIP_WIDTH },
      ],
    };
  });

  const stripStyle = useAnimatedStyle(() => {
    const [lower, upper] = vertices.get().slice(index, index + 2);
    if (upper === undefined) {
      return {};
    }
    const fraction = Math.max(upper.along - lower.along, MIN_STRIP_FRACTION);
    const center = clamp(lower.along, 0, 1 - fraction) + fraction / 2;
    return {
      transform: [
        { scaleX: 1 / fraction },
        { translateX: (0.5 - center) * STRIP_WIDTH },
      ],
    };
  });

  return (
    <Animated.View style={[styles.segment, segmentStyle]}>
      <Animated.View style={stripStyle}>
        <Svg width={STRIP_WIDTH} height={STRIP_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0} stopColor={GRADIENTS.string[0]} />
              <Stop offset={1} stopColor={GRADIENTS.string[1]} />
            </LinearGradient>
          </Defs>
          {GLOW_LAYERS.map(({ height, opacity }) => (
            <Rect
              key={height}
              y={(STRIP_HEIGHT - height) / 2}
              width={STRIP_WIDTH}
              height={height}
              fill={`url(#${gradientId})`}
              fillOpacity={opacity}
            />
          ))}
          <Rect
            y={(STRIP_HEIGHT - CORE_HEIGHT) / 2}
            width={STRIP_WIDTH}
            height={CORE_HEIGHT}
            fill={COLORS.textPrimary}
            fillOpacity={0.8}
          />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}
