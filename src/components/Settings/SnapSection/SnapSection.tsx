import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MagnetIcon from '../../../assets/icons/MagnetIcon';
import TuningForkIcon from '../../../assets/icons/TuningForkIcon';
import { useSetting } from '../../../hooks/useSetting';
import { getPitchClassName } from '../../../music/noteNames';
import { getPitchClass } from '../../../music/scales';
import { SCALE_IDS } from '../../../types/settings.type';
import LabeledRow from '../LabeledRow/LabeledRow';
import SegmentedControl from '../SegmentedControl/SegmentedControl';
import SettingsCard from '../SettingsCard/SettingsCard';
import SettingsSection from '../SettingsSection/SettingsSection';
import Stepper from '../Stepper/Stepper';
import SwitchRow from '../SwitchRow/SwitchRow';

export default function SnapSection(): ReactElement {
  const { t } = useTranslation();
  const [scale, setScale] = useSetting('snapScale');
  const [root, setRoot] = useSetting('snapRoot');
  return (
    <SettingsSection title={t('snap')}>
      <SettingsCard>
        <SwitchRow
          Icon={MagnetIcon}
          label={t('snapSwitch')}
          settingKey="snapEnabled"
        />
        <SegmentedControl
          accessibilityLabel={t('scale')}
          options={SCALE_IDS.map(scaleId => ({
            value: scaleId,
            label: t(`${scaleId}Short`),
            accessibilityLabel: t(scaleId),
          }))}
          selectedValue={scale}
          onSelect={setScale}
          isFullWidth
        />
        <LabeledRow Icon={TuningForkIcon} label={t('rootNote')}>
          <Stepper
            label={t('rootNote')}
            value={root}
            valueText={getPitchClassName(root)}
            isDisabled={scale === 'chromatic'}
            onChange={nextRoot => setRoot(getPitchClass(nextRoot))}
          />
        </LabeledRow>
      </SettingsCard>
    </SettingsSection>
  );
}
