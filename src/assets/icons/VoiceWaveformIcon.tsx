import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { VoiceId } from '../../types/voice.type';

interface VoiceWaveformIconProps {
  voiceId: VoiceId;
  color: string;
}

const WAVEFORM_PATHS: Record<VoiceId, string> = {
  buzzy:
    'M2 14 4 4l3 7 3-8 3 8 2-5 3 17 3-6 3 8 3-7 3-14 3 7 3-8 3 8 2-5 3 17 3-6 3 8 4-11',
  theremin: 'M2 14q6.5-22 13 0t13 0 13 0 13 0',
  hollow:
    'M2 14c1-10 1-10 4-10h5c6 0 2 20 8 20h5c6 0 2-20 8-20h5c6 0 2 20 8 20h5c3 0 3 0 4-10',
  bass: 'M2 14C8 0 14 2 20 9s10 3 16 10 12 9 18-5',
  lead: 'M2 14 15 4v20L41 4v20l13-10',
  glass:
    'M2 14q3-22 6 0t6 0q3-16 6 0 3 14 6 0 3-11 6 0 3 9 6 0 3-6 6 0 3 4 6 0l4-1',
};

export default function VoiceWaveformIcon({
  voiceId,
  color,
}: VoiceWaveformIconProps): ReactElement {
  return (
    <Svg width={56} height={28} viewBox="0 0 56 28">
      <Path
        d={WAVEFORM_PATHS[voiceId]}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
