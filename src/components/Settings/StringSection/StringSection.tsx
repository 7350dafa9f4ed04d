import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HapticsIcon from '../../../assets/icons/HapticsIcon';
import NotesIcon from '../../../assets/icons/NotesIcon';
import RangeIcon from '../../../assets/icons/RangeIcon';
import { SETTING_RANGES } from '../../../constants/settings';
import { useSetting } from '../../../hooks/useSetting';
import { formatNoteName } from '../../../music/noteNames';
import LabeledRow from '../LabeledRow/LabeledRow';
import SegmentedControl from '../SegmentedControl/SegmentedControl';
import SettingsCard from '../SettingsCard/SettingsCard';
import SettingsSection from '../SettingsSection/SettingsSection';
import Stepper from '../Stepper/Stepper';
import SwitchRow from '../SwitchRow/SwitchRow';

const OCTAVE_COUNTS = [1, 2, 3] as const;

export default function StringSection(): ReactElement {
  const { t } = useTranslation();
  const [rangeOctaves, setRangeOctaves] = useSetting('rangeOctaves');
  const [lowestMidi, setLowestMidi] = useSetting('lowestMidi');
  return (
    <SettingsSection title={t('stringSection')}>
      <SettingsCard>
        <LabeledRow Icon={RangeIcon} label={t('octaves')}>
          <SegmentedControl
            accessibilityLabel={t('octaves')}
            options={OCTAVE_COUNTS.map(count => ({
              value: count,
              label: String(count),
              accessibilityLabel: t(`octaves${count}`),
            }))}
            selectedValue={rangeOctaves}
            onSelect={setRangeOctaves}
          />
        </LabeledRow>
        <LabeledRow Icon={NotesIcon} label={t('lowestNote')}>
          <Stepper
            label={t('lowestNote')}
            value={lowestMidi}
            valueText={formatNoteName(lowestMidi)}
            min={SETTING_RANGES.lowestMidi.min}
            max={SETTING_RANGES.lowestMidi.max}
            onChange={setLowestMidi}
          />
        </LabeledRow>
        <SwitchRow
          Icon={HapticsIcon}
          label={t('hapticTick')}
          settingKey="hapticsEnabled"
        />
      </SettingsCard>
    </SettingsSection>
  );
}
