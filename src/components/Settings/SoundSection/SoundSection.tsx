import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FastWaveIcon from '../../../assets/icons/FastWaveIcon';
import SpeakerIcon from '../../../assets/icons/SpeakerIcon';
import WaveIcon from '../../../assets/icons/WaveIcon';
import SettingsCard from '../SettingsCard/SettingsCard';
import SettingsSection from '../SettingsSection/SettingsSection';
import SliderRow from '../SliderRow/SliderRow';

export default function SoundSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t('soundSection')}>
      <SettingsCard>
        <SliderRow
          Icon={WaveIcon}
          label={t('vibratoDepth')}
          settingKey="vibratoDepthCents"
          formatValue={value => t('centsValue', { value })}
        />
        <SliderRow
          Icon={FastWaveIcon}
          label={t('vibratoRate')}
          settingKey="vibratoRateHz"
          formatValue={value => t('hertzValue', { value: value.toFixed(1) })}
        />
        <SliderRow
          Icon={SpeakerIcon}
          label={t('loopVolume')}
          settingKey="loopVolume"
          formatValue={value =>
            t('percentValue', { value: Math.round(value * 100) })
          }
        />
      </SettingsCard>
    </SettingsSection>
  );
}
