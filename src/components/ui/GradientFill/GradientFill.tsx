import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useAppContext';

const DIRECTIONS = {
  diagonal: { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
  down: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
  up: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 } },
  right: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
  left: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 } },
};

interface GradientFillProps {
  colors: string[];
  direction?: keyof typeof DIRECTIONS;
}

/** Fills its parent. It takes no children, which iOS would size wrongly. */
export default function GradientFill({
  colors,
  direction = 'diagonal',
}: GradientFillProps): ReactElement {
  const { GradientView } = useServices();
  return (
    <GradientView
      colors={colors}
      {...DIRECTIONS[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
}
