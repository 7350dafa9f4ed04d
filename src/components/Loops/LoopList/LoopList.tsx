import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../../constants/metrics';
import { useAppStore } from '../../../hooks/useAppContext';
import { useSafeAreaWidth } from '../../../hooks/useSafeAreaWidth';
import type { LoopSummary } from '../../../types/loopSummary.type';
import LoopRow from '../LoopRow/LoopRow';
import styles from './LoopList.style';

interface LoopListProps {
  loops: LoopSummary[];
}

// Both widths are for 100% text size and grow with it.
const MIN_COLUMN_WIDTH = 350;
const MIN_CARD_WIDTH_FOR_ONE_LINE_DETAILS = 356;

/** In screen heights. The default of 21 would mount hundreds of swipeable rows. */
const RENDER_WINDOW_SIZE = 5;

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export default function LoopList({ loops }: LoopListProps): ReactElement {
  const loadedLoopId = useAppStore('looper', state => state.currentLoopId);
  const [swipedLoopId, setSwipedLoopId] = useState<string | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const listRef = useRef<FlatList<LoopSummary>>(null);
  useScrollToTop(listRef);
  useFocusEffect(useCallback(() => () => setSwipedLoopId(null), []));

  const { fontScale } = useWindowDimensions();
  const listWidth = useSafeAreaWidth();
  const columnCount = Math.max(
    Math.floor(listWidth / (MIN_COLUMN_WIDTH * fontScale)),
    1,
  );
  // A single column has no list padding, so that a card slides to the screen edge.
  const rowInset = columnCount === 1 ? SPACING.lg : SPACING.md / 2;
  const listPadding = SPACING.lg - rowInset;
  const rowWidth = (listWidth - 2 * listPadding) / columnCount;
  const isNarrow =
    rowWidth - 2 * rowInset < MIN_CARD_WIDTH_FOR_ONE_LINE_DETAILS * fontScale;

  return (
    <FlatList
      // A `FlatList` cannot change `numColumns` while it is mounted.
      key={columnCount}
      ref={listRef}
      data={loops}
      numColumns={columnCount}
      windowSize={RENDER_WINDOW_SIZE}
      indicatorStyle="white"
      ItemSeparatorComponent={RowSeparator}
      onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      onScrollBeginDrag={() => setSwipedLoopId(null)}
      style={[styles.list, isScrolled && styles.scrolledList]}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: listPadding },
      ]}
      renderItem={({ item: loop }) => (
        <LoopRow
          loop={loop}
          isLoaded={loop.id === loadedLoopId}
          isLastSwiped={loop.id === swipedLoopId}
          onSwipeStart={setSwipedLoopId}
          width={rowWidth}
          horizontalInset={rowInset}
          isNarrow={isNarrow}
        />
      )}
    />
  );
}
