import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import ControlSurface from '../../ui/ControlSurface/ControlSurface';
import SpringButton from '../../ui/SpringButton/SpringButton';
import styles from './SegmentedControl.style';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string; accessibilityLabel: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export default function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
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
          <SpringButton
            key={option.label}
            role="radio"
            accessibilityLabel={option.accessibilityLabel}
            isChecked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.segment}
            contentStyle={styles.segmentContent}
          >
            {isSelected && <ControlSurface variant="primary" />}
            <Text style={[styles.label, isSelected && styles.selectedLabel]}>
              {option.label}
            </Text>
          </SpringButton>
        );
      })}
    </View>
  );
}
