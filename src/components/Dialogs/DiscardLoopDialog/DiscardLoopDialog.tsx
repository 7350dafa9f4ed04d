import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TrashIcon from '../../../assets/icons/TrashIcon';
import { useAppStore } from '../../../hooks/useAppContext';
import type { DiscardLoopRequest } from '../../../store/dialogStore';
import Dialog from '../../ui/Dialog/Dialog';
import DialogButtons from '../../ui/DialogButtons/DialogButtons';

interface DiscardLoopDialogProps {
  request: DiscardLoopRequest;
}

export default function DiscardLoopDialog({
  request,
}: DiscardLoopDialogProps): ReactElement {
  const { t } = useTranslation();
  const closeDialog = useAppStore('dialog', state => state.closeDialog);

  function confirmDiscard(): void {
    closeDialog();
    request.onConfirm();
  }

  return (
    <Dialog
      Icon={TrashIcon}
      title={t('discardTitle')}
      message={t(request.messageKey)}
    >
      <DialogButtons
        confirmLabel={t('delete')}
        confirmVariant="destructive"
        onConfirm={confirmDiscard}
      />
    </Dialog>
  );
}
