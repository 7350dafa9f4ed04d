import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  FIXED_CONTROL_MAX_FONT_SCALE,
  RADII,
} from '../../../constants/metrics';
import type { SavedLoopRequest } from '../../../store/dialogStore';
import ControlSurface from '../../ui/ControlSurface/ControlSurface';
import SpringButton from '../../ui/SpringButton/SpringButton';
import { LOOP_ACTIONS } from '../loopActions';
import styles, { ACTIONS_WIDTH } from './SwipeActions.style';

interface SwipeActionsProps {
  /** The horizontal offset of the card, negative while it is swiped. */
  translation: SharedValue<number>;
  isRevealed: boolean;
  onRevealChange: (isRevealed: boolean) => void;
  onOpenDialog: (kind: SavedLoopRequest['kind']) => void;
  rightInset: number;
}

const REVEAL_THRESHOLD = 2;

/**
 * The buttons follow the card's edge, because they would show through it. They
 * are mounted only while revealed, so a screen reader finds no hidden button.
 */
export default function SwipeActions({
  translation,
  isRevealed,
  onRevealChange,
  onOpenDialog,
  rightInset,
}: SwipeActionsProps): ReactElement {
  const { t } = useTranslation();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ACTIONS_WIDTH + translation.get() }],
  }));

  // The swipeable's own events omit a cancelled swipe.
  useAnimatedReaction(
    () => translation.get() < -REVEAL_THRESHOLD,
    (isSwiped, wasSwiped) => {
      if (isSwiped !== wasSwiped) {
        scheduleOnRN(onRevealChange, isSwiped);
      }
    },
  );

  return (
    <View style={styles.area}>
      {isRevealed && (
        <Animated.View
          style={[styles.buttons, { right: rightInset }, slideStyle]}
        >
          {LOOP_ACTIONS.map(({ dialogKind, labelKey, Icon, variant }) => (
            <SpringButton
              key={dialogKind}
              accessibilityLabel={t(labelKey)}
              onPress={() => onOpenDialog(dialogKind)}
              style={styles.button}
              contentStyle={styles.content}
            >
              <ControlSurface variant={variant} borderRadius={RADII.card} />
              <Icon />
              <Text
                maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
            </SpringButton>
          ))}
        </Animated.View>
      )}
    </View>
  );
}
