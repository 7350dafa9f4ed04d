import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import ControlSurface from '../../ui/ControlSurface/ControlSurface';
import RadioOption from '../RadioOption/RadioOption';
import styles from './SegmentedControl.style';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string; accessibilityLabel: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Whether the options share the width of the parent. */
  isFullWidth?: boolean;
}

export default function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  isFullWidth = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <RadioOption
            key={option.label}
            accessibilityLabel={option.accessibilityLabel}
            isChecked={isSelected}
            onPress={() => onSelect(option.value)}
            style={isFullWidth && styles.fullWidthOption}
          >
            {isSelected && <ControlSurface variant="primary" />}
            <Text style={[styles.label, isSelected && styles.selectedLabel]}>
              {option.label}
            </Text>
          </RadioOption>
        );
      })}
    </View>
  );
}
