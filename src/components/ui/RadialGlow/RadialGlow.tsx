import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface RadialGlowProps {
  size: number;
  color: string;
  centerOpacity: number;
}

const FALLOFF_OFFSETS = [0, 0.2, 0.4, 0.6, 0.8, 1];

export default function RadialGlow({
  size,
  color,
  centerOpacity,
}: RadialGlowProps): ReactElement {
  const gradientId = useId();
  const radius = size / 2;
  return (
    <Svg width={size} height={size}>
      <Defs>
        <RadialGradient id={gradientId}>
          {FALLOFF_OFFSETS.map(offset => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={color}
              stopOpacity={centerOpacity * (1 - offset) ** 1.7}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
