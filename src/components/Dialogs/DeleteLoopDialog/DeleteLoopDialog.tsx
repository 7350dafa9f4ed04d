import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TrashIcon from '../../../assets/icons/TrashIcon';
import { useAppStore } from '../../../hooks/useAppContext';
import type { LoopSummary } from '../../../types/loopSummary.type';
import Dialog from '../../ui/Dialog/Dialog';
import DialogButtons from '../../ui/DialogButtons/DialogButtons';
import DialogHalo from '../../ui/DialogHalo/DialogHalo';

interface DeleteLoopDialogProps {
  loop: LoopSummary;
}

export default function DeleteLoopDialog({
  loop,
}: DeleteLoopDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteLoop = useAppStore('loopLibrary', state => state.deleteLoop);
  return (
    <Dialog
      illustration={<DialogHalo Icon={TrashIcon} />}
      title={t('deleteLoopTitle', { name: loop.name })}
      message={t('deleteLoopMessage')}
    >
      <DialogButtons
        confirmLabel={t('delete')}
        confirmVariant="destructive"
        onConfirm={() => deleteLoop(loop.id)}
      />
    </Dialog>
  );
}
