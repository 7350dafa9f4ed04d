import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { SETTING_RANGES } from '../../../constants/settings';
import { useStores } from '../../../hooks/useAppContext';
import { useSetting } from '../../../hooks/useSetting';
import { roundToDecimals } from '../../../utils/numbers';
import IconTile from '../IconTile/IconTile';
import type { RowLabelProps } from '../LabeledRow/LabeledRow';
import styles from './SliderRow.style';

interface SliderRowProps extends RowLabelProps {
  settingKey: 'vibratoDepthCents' | 'vibratoRateHz' | 'loopVolume';
  formatValue: (value: number) => string;
}

export default function SliderRow({
  Icon,
  label,
  settingKey,
  formatValue,
}: SliderRowProps): ReactElement {
  const { settings } = useStores();
  const [value, setValue] = useSetting(settingKey);
  // Feeding the current value back would move the thumb under the finger.
  const [initialValue] = useState(value);
  const { min, max, step } = SETTING_RANGES[settingKey];

  return (
    <View style={styles.row}>
      <IconTile Icon={Icon} />
      <View style={styles.body}>
        <View style={styles.titleRow} aria-hidden>
          <Text style={styles.label}>{label}</Text>
          <Text style={styles.value}>{formatValue(value)}</Text>
        </View>
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: formatValue(value) }}
          value={initialValue}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          // The native sliders report single-precision floats.
          onValueChange={nextValue => setValue(roundToDecimals(nextValue, 2))}
          onSlidingComplete={settings.getState().flushSettings}
          minimumTrackTintColor={COLORS.primaryBright}
          maximumTrackTintColor={COLORS.track}
          thumbTintColor={COLORS.textPrimary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}
