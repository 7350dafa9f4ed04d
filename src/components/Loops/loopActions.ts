import PencilIcon from '../../assets/icons/PencilIcon';
import TrashIcon from '../../assets/icons/TrashIcon';

/** What the swipe, the menu and the screen-reader actions offer for a saved loop. */
export const LOOP_ACTIONS = [
  {
    dialogKind: 'renameLoop',
    labelKey: 'rename',
    Icon: PencilIcon,
    variant: 'primary',
  },
  {
    dialogKind: 'deleteLoop',
    labelKey: 'delete',
    Icon: TrashIcon,
    variant: 'destructive',
  },
] as const;
