import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GRADIENTS } from '../../../constants/colors';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import GradientFill from '../../ui/GradientFill/GradientFill';
import AudioBanner from '../AudioBanner/AudioBanner';
import PlayableString from '../PlayableString/PlayableString';
import styles from './StringPanel.style';

export default function StringPanel(): ReactElement {
  const isVertical = !useIsLandscape();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const layout = useMemo(
    () => ({ width, height, isVertical }),
    [width, height, isVertical],
  );

  return (
    <View
      testID="string-surface"
      style={styles.panel}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <GradientFill
        colors={GRADIENTS.panel}
        direction={isVertical ? 'up' : 'right'}
      />
      <View style={styles.border} />
      {width > 0 && height > 0 && <PlayableString layout={layout} />}
      <AudioBanner />
    </View>
  );
}
