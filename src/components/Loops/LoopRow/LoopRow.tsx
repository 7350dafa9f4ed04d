import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStores } from '../../../hooks/useAppContext';
import { useOpenLoop } from '../../../hooks/useOpenLoop';
import type { SavedLoopRequest } from '../../../store/dialogStore';
import type { LoopSummary } from '../../../types/loopSummary.type';
import LoopCard from '../LoopCard/LoopCard';
import SwipeActions from '../SwipeActions/SwipeActions';
import styles from './LoopRow.style';

interface LoopRowProps {
  loop: LoopSummary;
  isLoaded: boolean;
  /** The row closes when this turns false. */
  isLastSwiped: boolean;
  onSwipeStart: (loopId: string) => void;
  width: number;
  /** The space on each side of the card, through which it slides. */
  horizontalInset: number;
  isNarrow: boolean;
}

function LoopRow({
  loop,
  isLoaded,
  isLastSwiped,
  onSwipeStart,
  width,
  horizontalInset,
  isNarrow,
}: LoopRowProps): ReactElement {
  const { dialog } = useStores();
  const openLoop = useOpenLoop();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isLastSwiped ? () => swipeable?.close() : undefined;
  }, [isLastSwiped]);

  function openDialog(kind: SavedLoopRequest['kind']): void {
    swipeableRef.current?.close();
    dialog.getState().openDialog({ kind, loop });
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => onSwipeStart(loop.id)}
      renderRightActions={(_progress, translation) => (
        <SwipeActions
          translation={translation}
          isRevealed={isRevealed}
          onRevealChange={setIsRevealed}
          onOpenDialog={openDialog}
          rightInset={horizontalInset}
        />
      )}
      containerStyle={{ width }}
      childrenContainerStyle={[
        styles.content,
        { marginHorizontal: horizontalInset },
      ]}
    >
      <LoopCard
        loop={loop}
        isLoaded={isLoaded}
        isNarrow={isNarrow}
        onPress={isRevealed ? undefined : () => openLoop(loop)}
        onOpenDialog={openDialog}
      />
    </Swipeable>
  );
}

export default memo(LoopRow);
