import { useNavigation } from '@react-navigation/native';
import type { LoopSummary } from '../types/loopSummary.type';
import { useStores } from './useAppContext';
import { useDiscardGuard } from './useDiscardGuard';

/** The function plays a saved loop and shows Play, asking first if the looper is dirty. */
export function useOpenLoop(): (loop: LoopSummary) => void {
  const navigation = useNavigation();
  const { loopLibrary } = useStores();
  const guardDiscard = useDiscardGuard();

  return loop =>
    guardDiscard('discardToLoad', async () => {
      if (await loopLibrary.getState().openLoop(loop)) {
        navigation.navigate('Tabs', { screen: 'Play' });
      }
    });
}
