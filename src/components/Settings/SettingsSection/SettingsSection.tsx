import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { GRADIENTS } from '../../../constants/colors';
import GradientFill from '../../ui/GradientFill/GradientFill';
import styles from './SettingsSection.style';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export default function SettingsSection({
  title,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <View style={styles.rule}>
          <GradientFill colors={GRADIENTS.rule} direction="left" />
        </View>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.rule}>
          <GradientFill colors={GRADIENTS.rule} direction="right" />
        </View>
      </View>
      {children}
    </View>
  );
}
