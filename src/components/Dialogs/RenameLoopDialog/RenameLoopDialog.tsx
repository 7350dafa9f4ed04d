import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PencilIcon from '../../../assets/icons/PencilIcon';
import { useAppStore } from '../../../hooks/useAppContext';
import { getUsedNames } from '../../../music/loopNames';
import type { LoopSummary } from '../../../types/loopSummary.type';
import LoopNameDialog from '../LoopNameDialog/LoopNameDialog';

interface RenameLoopDialogProps {
  loop: LoopSummary;
}

export default function RenameLoopDialog({
  loop,
}: RenameLoopDialogProps): ReactElement {
  const { t } = useTranslation();
  const loops = useAppStore('loopLibrary', state => state.loops);
  const failedRename = useAppStore('loopLibrary', state => state.failedRename);
  const renameLoop = useAppStore('loopLibrary', state => state.renameLoop);
  return (
    <LoopNameDialog
      Icon={PencilIcon}
      title={t('renameLoop')}
      initialName={
        failedRename?.loopId === loop.id ? failedRename.name : loop.name
      }
      usedNames={getUsedNames(loops, loop.id)}
      onSubmit={name => renameLoop(loop.id, name)}
    />
  );
}
