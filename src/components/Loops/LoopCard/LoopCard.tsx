import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  Text,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import Animated from 'react-native-reanimated';
import MoreIcon from '../../../assets/icons/MoreIcon';
import { COLORS } from '../../../constants/colors';
import { useLoopDetails } from '../../../hooks/useLoopDetails';
import { usePressSpring } from '../../../hooks/usePressSpring';
import type { SavedLoopRequest } from '../../../store/dialogStore';
import type { LoopSummary } from '../../../types/loopSummary.type';
import SpringButton from '../../ui/SpringButton/SpringButton';
import { LOOP_ACTIONS } from '../loopActions';
import LoopThumbnail from '../LoopThumbnail/LoopThumbnail';
import styles, { THUMBNAIL_SIZES } from './LoopCard.style';

interface LoopCardProps {
  loop: LoopSummary;
  isLoaded: boolean;
  isNarrow: boolean;
  onPress?: () => void;
  onOpenDialog: (kind: SavedLoopRequest['kind']) => void;
}

export default function LoopCard({
  loop,
  isLoaded,
  isNarrow,
  onPress,
  onOpenDialog,
}: LoopCardProps): ReactElement {
  const { t } = useTranslation();
  const details = useLoopDetails(loop);
  const { pressStyle, setPressed } = usePressSpring();

  function runAccessibilityAction(event: AccessibilityActionEvent): void {
    const action = LOOP_ACTIONS.find(
      ({ dialogKind }) => dialogKind === event.nativeEvent.actionName,
    );
    if (action !== undefined) {
      onOpenDialog(action.dialogKind);
    }
  }

  return (
    <Animated.View style={[styles.card, isLoaded && styles.loaded, pressStyle]}>
      {/* On iOS, gesture-handler's `Touchable` drops accessibility actions. */}
      <Pressable
        testID="loop-row"
        role="button"
        accessibilityLabel={t(
          isLoaded ? 'spokenLoadedLoop' : 'spokenLoop',
          details,
        )}
        accessibilityHint={t('loopRowHint')}
        accessibilityActions={LOOP_ACTIONS.map(({ dialogKind, labelKey }) => ({
          name: dialogKind,
          label: t(labelKey),
        }))}
        onAccessibilityAction={runAccessibilityAction}
        onPress={onPress}
        onLongPress={() => onOpenDialog('loopMenu')}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        style={styles.button}
      >
        <LoopThumbnail
          contour={loop.contour}
          {...THUMBNAIL_SIZES[isNarrow ? 'narrow' : 'regular']}
        />
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text style={styles.name}>{loop.name}</Text>
            {isLoaded && <Text style={styles.badge}>{t('loaded')}</Text>}
          </View>
          <Text style={styles.details}>
            {t(isNarrow ? 'loopDetailsStacked' : 'loopDetails', details)}
          </Text>
        </View>
      </Pressable>
      <SpringButton
        accessibilityLabel={t('loopMenu', details)}
        onPress={() => onOpenDialog('loopMenu')}
      >
        <MoreIcon color={COLORS.textSecondary} />
      </SpringButton>
    </Animated.View>
  );
}
