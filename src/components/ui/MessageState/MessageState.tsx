import type { ComponentType, ReactElement, ReactNode } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import type { IconProps } from '../../../assets/icons/StrokeIcon';
import { COLORS, GRADIENTS } from '../../../constants/colors';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import GradientFill from '../GradientFill/GradientFill';
import RadialGlow from '../RadialGlow/RadialGlow';
import styles, { HALO_SIZE } from './MessageState.style';

interface MessageStateProps {
  Icon: ComponentType<IconProps>;
  title: string;
  message?: string;
  /** The button for the next step. */
  children: ReactNode;
}

const MAX_TEXT_WIDTH = 300;

/** Replaces a screen's content when it is empty or has failed. */
export default function MessageState({
  Icon,
  title,
  message,
  children,
}: MessageStateProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isLandscape && styles.row]}
    >
      <View style={styles.iconArea}>
        <View style={styles.halo}>
          <RadialGlow
            size={HALO_SIZE}
            color={COLORS.primaryBright}
            centerOpacity={0.9}
          />
        </View>
        <View style={styles.tile}>
          <GradientFill colors={GRADIENTS.panel} direction="up" />
          <View>
            <Icon size={56} color={COLORS.accent} />
          </View>
        </View>
      </View>
      <View style={[styles.textArea, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <Text style={styles.title}>{title}</Text>
        {message !== undefined && <Text style={styles.message}>{message}</Text>}
        <View style={styles.action}>{children}</View>
      </View>
    </ScrollView>
  );
}
