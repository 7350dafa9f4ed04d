import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAppStore } from '../../../hooks/useAppContext';
import { useLoopDetails } from '../../../hooks/useLoopDetails';
import type { LoopSummary } from '../../../types/loopSummary.type';
import { LOOP_ACTIONS } from '../../Loops/loopActions';
import LoopThumbnail from '../../Loops/LoopThumbnail/LoopThumbnail';
import Dialog from '../../ui/Dialog/Dialog';
import PillButton from '../../ui/PillButton/PillButton';
import styles, { THUMBNAIL_SIZE } from './LoopMenuDialog.style';

interface LoopMenuDialogProps {
  loop: LoopSummary;
}

const MIN_WINDOW_WIDTH_FOR_ICONS = 380;

export default function LoopMenuDialog({
  loop,
}: LoopMenuDialogProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const details = useLoopDetails(loop);
  const openDialog = useAppStore('dialog', state => state.openDialog);
  const closeDialog = useAppStore('dialog', state => state.closeDialog);
  return (
    <Dialog
      illustration={
        <View style={styles.thumbnail}>
          <LoopThumbnail contour={loop.contour} {...THUMBNAIL_SIZE} />
        </View>
      }
      title={loop.name}
      message={t('loopDetails', details)}
    >
      <View style={styles.actions}>
        {LOOP_ACTIONS.map(({ dialogKind, labelKey, Icon, variant }) => (
          <PillButton
            key={dialogKind}
            label={t(labelKey)}
            variant={variant}
            Icon={width >= MIN_WINDOW_WIDTH_FOR_ICONS ? Icon : undefined}
            onPress={() => openDialog({ kind: dialogKind, loop })}
            style={styles.action}
          />
        ))}
      </View>
      <PillButton label={t('cancel')} variant="neutral" onPress={closeDialog} />
    </Dialog>
  );
}
