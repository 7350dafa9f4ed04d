import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Text,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { COLORS } from '../../../constants/colors';
import { MAX_LOOP_NAME_LENGTH } from '../../../constants/limits';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '../../../constants/metrics';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import {
  countCodePoints,
  createUniqueName,
  getLoopNameError,
  normalizeLoopName,
} from '../../../music/loopNames';
import styles from './LoopNameField.style';

interface LoopNameFieldProps {
  text: string;
  usedNames: string[];
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  style?: StyleProp<ViewStyle>;
}

interface FieldMessageProps {
  message: string;
  isError?: boolean;
}

function FieldMessage({ message, isError }: FieldMessageProps): ReactElement {
  useAnnouncement(message);
  return (
    <Text style={[styles.message, isError && styles.errorText]}>{message}</Text>
  );
}

/** It has no `maxLength`, which counts UTF-16 units and cuts pasted text. */
export default function LoopNameField({
  text,
  usedNames,
  onChangeText,
  onSubmit,
  style,
}: LoopNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const name = normalizeLoopName(text);
  const nameError = getLoopNameError(name);
  const uniqueName = createUniqueName(name, usedNames);
  const lengths = {
    length: countCodePoints(name),
    maxLength: MAX_LOOP_NAME_LENGTH,
  };

  return (
    <View style={style}>
      <View style={[styles.box, nameError !== null && styles.errorBox]}>
        <TextInput
          testID="loop-name-input"
          accessibilityLabel={t('loopName')}
          placeholder={t('loopName')}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          autoFocus
          selectTextOnFocus
          disableFullscreenUI
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          keyboardAppearance="dark"
          placeholderTextColor={COLORS.textMuted}
          selectionColor={COLORS.primary}
          cursorColor={COLORS.accent}
          style={styles.input}
        />
        <Text
          accessibilityLabel={t('spokenNameCounter', lengths)}
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
          style={[
            styles.counter,
            nameError === 'nameTooLong' && styles.errorText,
          ]}
        >
          {t('nameCounter', lengths)}
        </Text>
      </View>
      {nameError !== null && (
        <FieldMessage isError message={t(nameError, lengths)} />
      )}
      {uniqueName !== name && (
        <FieldMessage message={t('nameInUse', { name: uniqueName })} />
      )}
    </View>
  );
}
