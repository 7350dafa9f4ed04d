import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BookmarkIcon from '../../../assets/icons/BookmarkIcon';
import { useAppStore } from '../../../hooks/useAppContext';
import { findFreeName, getUsedNames } from '../../../music/loopNames';
import LoopNameDialog from '../LoopNameDialog/LoopNameDialog';

export default function SaveLoopDialog(): ReactElement {
  const { t } = useTranslation();
  const recording = useAppStore('looper', state => state.recording);
  const loops = useAppStore('loopLibrary', state => state.loops);
  const failedSave = useAppStore('loopLibrary', state => state.failedSave);
  const saveLoop = useAppStore('loopLibrary', state => state.saveLoop);

  const usedNames = getUsedNames(loops);
  const initialName =
    failedSave?.recording === recording
      ? failedSave.name
      : findFreeName(number => t('suggestedLoopName', { number }), usedNames);

  return (
    <LoopNameDialog
      Icon={BookmarkIcon}
      title={t('saveLoop')}
      initialName={initialName}
      usedNames={usedNames}
      onSubmit={saveLoop}
    />
  );
}
