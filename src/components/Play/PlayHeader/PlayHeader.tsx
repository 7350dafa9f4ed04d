import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import GearIcon from '../../../assets/icons/GearIcon';
import { useAppStore } from '../../../hooks/useAppContext';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useIsPastDoubleTap } from '../../../hooks/useIsPastDoubleTap';
import { useSafeAreaWidth } from '../../../hooks/useSafeAreaWidth';
import RoundButton from '../../ui/RoundButton/RoundButton';
import LooperBar from '../LooperBar/LooperBar';
import SnapButton from '../SnapButton/SnapButton';
import StatusTitle from '../StatusTitle/StatusTitle';
import styles from './PlayHeader.style';

const MIN_WIDTH_FOR_SNAP_LABEL = 630;
const MIN_WIDTH_FOR_CENTERED_BAR = 700;

export default function PlayHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const width = useSafeAreaWidth();
  const isBarCentered = width >= MIN_WIDTH_FOR_CENTERED_BAR;
  const isSingleRow = useIsLandscape() || isBarCentered;

  // A tap on a saved loop puts these controls under the finger.
  const savedRecording = useAppStore('looper', state =>
    state.dirty ? null : state.recording,
  );
  const isInert =
    !useIsPastDoubleTap(savedRecording) && savedRecording !== null;

  return (
    <View
      // Flattening it when `pointerEvents` changes would reattach the buttons.
      collapsable={false}
      style={[
        isSingleRow ? styles.singleRowHeader : styles.twoRowHeader,
        isInert && styles.inert,
      ]}
    >
      <View style={styles.row}>
        <StatusTitle />
        {isSingleRow && <LooperBar />}
        <View style={[styles.buttons, isBarCentered && styles.flexible]}>
          <SnapButton
            hasLabel={
              !isSingleRow || width >= MIN_WIDTH_FOR_SNAP_LABEL * fontScale
            }
          />
          <RoundButton
            accessibilityLabel={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          >
            <GearIcon />
          </RoundButton>
        </View>
      </View>
      {!isSingleRow && <LooperBar />}
    </View>
  );
}
