import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../../constants/metrics';
import { useStatusText } from '../../../hooks/useStatusText';
import styles, { STATUS_LINE_HEIGHT } from './StatusTitle.style';

/** The app name is hidden when the status wraps or is set in large text. */
export default function StatusTitle(): ReactElement {
  const { t } = useTranslation();
  const statusText = useStatusText();
  const { fontScale } = useWindowDimensions();
  const [statusHeight, setStatusHeight] = useState(STATUS_LINE_HEIGHT);

  // The height must not depend on the text: resizing the panel releases the fingers.
  const height = Math.max(
    TOUCH_TARGET_SIZE,
    2 * STATUS_LINE_HEIGHT * fontScale,
  );

  return (
    <View style={[styles.container, { height }]}>
      {statusHeight < 1.4 * STATUS_LINE_HEIGHT && (
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.appName}
        >
          {t('appName')}
        </Text>
      )}
      <Text
        numberOfLines={2}
        style={styles.status}
        onLayout={event => setStatusHeight(event.nativeEvent.layout.height)}
      >
        {statusText}
      </Text>
    </View>
  );
}
