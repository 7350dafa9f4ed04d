import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TrashIcon from '../../../assets/icons/TrashIcon';
import type { DiscardLoopRequest } from '../../../store/dialogStore';
import Dialog from '../../ui/Dialog/Dialog';
import DialogButtons from '../../ui/DialogButtons/DialogButtons';
import DialogHalo from '../../ui/DialogHalo/DialogHalo';

interface DiscardLoopDialogProps {
  request: DiscardLoopRequest;
}

export default function DiscardLoopDialog({
  request,
}: DiscardLoopDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      illustration={<DialogHalo Icon={TrashIcon} />}
      title={t('discardTitle')}
      message={t(request.messageKey)}
    >
      <DialogButtons
        confirmLabel={t('delete')}
        confirmVariant="destructive"
        onConfirm={request.onConfirm}
      />
    </Dialog>
  );
}
