import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import MinusIcon from '../../../assets/icons/MinusIcon';
import PlusIcon from '../../../assets/icons/PlusIcon';
import RoundButton from '../../ui/RoundButton/RoundButton';
import styles from './Stepper.style';

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  min?: number;
  max?: number;
  isDisabled?: boolean;
  onChange: (value: number) => void;
}

const REPEAT_INTERVAL_MS = 110;

/** Changes `value` by 1 on a press, and repeatedly while a button is held. */
export default function Stepper({
  label,
  value,
  valueText,
  min = -Infinity,
  max = Infinity,
  isDisabled = false,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const [heldStep, setHeldStep] = useState<number | null>(null);

  useEffect(() => {
    if (heldStep === null) {
      return;
    }
    const nextValue = value + heldStep;
    if (nextValue < min || nextValue > max) {
      // The button is now disabled, so it may never report its release.
      setHeldStep(null);
      return;
    }
    const timeout = setTimeout(() => onChange(nextValue), REPEAT_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [heldStep, max, min, onChange, value]);

  function renderButton(step: -1 | 1): ReactElement {
    const labelKey = step < 0 ? 'decreaseSetting' : 'increaseSetting';
    return (
      <RoundButton
        accessibilityLabel={t(labelKey, { setting: label })}
        accessibilityValue={{ text: valueText }}
        isDisabled={isDisabled || value + step < min || value + step > max}
        onPress={() => onChange(value + step)}
        onLongPress={() => setHeldStep(step)}
        onPressOut={() => setHeldStep(null)}
      >
        {step < 0 ? <MinusIcon size={18} /> : <PlusIcon size={18} />}
      </RoundButton>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton(-1)}
      <Text style={[styles.value, isDisabled && styles.disabled]}>
        {valueText}
      </Text>
      {renderButton(1)}
    </View>
  );
}
