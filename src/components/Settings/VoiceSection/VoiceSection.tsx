import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';
import CheckIcon from '../../../assets/icons/CheckIcon';
import VoiceWaveformIcon from '../../../assets/icons/VoiceWaveformIcon';
import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';
import { useServices, useStores } from '../../../hooks/useAppContext';
import { useSetting } from '../../../hooks/useSetting';
import { VOICE_IDS, type VoiceId } from '../../../types/voice.type';
import ControlSurface from '../../ui/ControlSurface/ControlSurface';
import RadioOption from '../RadioOption/RadioOption';
import SettingsSection from '../SettingsSection/SettingsSection';
import styles from './VoiceSection.style';

const MAX_FONT_SCALE_FOR_THREE_COLUMNS = 1.2;

export default function VoiceSection(): ReactElement {
  const { t } = useTranslation();
  const { audioEngine } = useServices();
  const { audioStatus } = useStores();
  const hasLargeText =
    useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_THREE_COLUMNS;
  const [selectedVoiceId, setVoiceId] = useSetting('voiceId');

  async function selectVoice(voiceId: VoiceId): Promise<void> {
    setVoiceId(voiceId);
    // A stream that opens after an interruption discards an earlier audition.
    await audioStatus.getState().startAudio();
    audioEngine.auditionVoice(voiceId);
  }

  function renderOption(voiceId: VoiceId): ReactElement {
    const isSelected = voiceId === selectedVoiceId;
    return (
      <RadioOption
        key={voiceId}
        accessibilityLabel={t(voiceId)}
        accessibilityHint={t('voiceHint')}
        isChecked={isSelected}
        onPress={() => selectVoice(voiceId)}
        style={[
          styles.option,
          hasLargeText && styles.wideOption,
          isSelected && styles.selected,
        ]}
      >
        <ControlSurface
          variant={isSelected ? 'primary' : 'neutral'}
          borderRadius={RADII.card}
        />
        {isSelected && (
          <View style={styles.check}>
            <CheckIcon size={12} />
          </View>
        )}
        <VoiceWaveformIcon
          voiceId={voiceId}
          color={isSelected ? COLORS.textPrimary : COLORS.textHighlight}
        />
        <Text style={styles.name}>{t(voiceId)}</Text>
      </RadioOption>
    );
  }

  return (
    <SettingsSection title={t('voiceSection')}>
      <View
        role="radiogroup"
        accessibilityLabel={t('voiceSection')}
        style={styles.grid}
      >
        {VOICE_IDS.map(renderOption)}
      </View>
    </SettingsSection>
  );
}
