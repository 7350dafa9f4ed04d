import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import CheckIcon from '../../../assets/icons/CheckIcon';
import MagnetIcon from '../../../assets/icons/MagnetIcon';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '../../../constants/metrics';
import { useSetting } from '../../../hooks/useSetting';
import RoundButton from '../../ui/RoundButton/RoundButton';
import styles from './SnapButton.style';

interface SnapButtonProps {
  hasLabel: boolean;
}

export default function SnapButton({
  hasLabel,
}: SnapButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isEnabled, setEnabled] = useSetting('snapEnabled');
  return (
    <RoundButton
      accessibilityLabel={t('snap')}
      accessibilityHint={t('snapHint')}
      isSelected={isEnabled}
      isHighlighted={isEnabled}
      onPress={() => setEnabled(!isEnabled)}
      contentStyle={hasLabel && styles.labeledContent}
    >
      {isEnabled ? <CheckIcon size={19} /> : <MagnetIcon size={19} />}
      {hasLabel && (
        <Text
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
          style={styles.label}
        >
          {t('snap')}
        </Text>
      )}
    </RoundButton>
  );
}
