import type {
  AudioEngine,
  AudioRoute,
  InterruptionCause,
  LoopPlaybackState,
} from '../src/services/AudioEngine';
import { SLOTS } from '../src/constants/limits';
import type { LoopSpeed, Recording } from '../src/types/loop.type';
import type { VoiceId, VoiceMessage } from '../src/types/voice.type';
import { createEmitter } from '../src/utils/createEmitter';

/** A silent engine for tests. It records what it is told and emits on demand. */
export default class FakeAudioEngine implements AudioEngine {
  readonly sentMessages: VoiceMessage[] = [];
  readonly auditionedVoiceIds: VoiceId[] = [];
  shouldFailOnStart = false;
  isRunning = false;
  voiceId: VoiceId | null = null;
  vibrato: { depthCents: number; rateHz: number } | null = null;
  loopVolume: number | null = null;
  loopSpeed: LoopSpeed = 1;
  recording: Recording | null = null;
  isLoopPlaying = false;
  /** Assign its fields to simulate the audio clock. */
  playbackState: LoopPlaybackState = {
    positionMs: 0,
    speed: 1,
    midiBySlot: SLOTS.map(() => null),
  };

  private readonly interruptions = createEmitter<InterruptionCause>();
  private readonly routeChanges = createEmitter<AudioRoute>();
  private readonly outputFailures = createEmitter();

  onInterruption = this.interruptions.subscribe;
  onRouteChange = this.routeChanges.subscribe;
  onOutputFailure = this.outputFailures.subscribe;
  emitInterruption = this.interruptions.emit;
  emitRouteChange = this.routeChanges.emit;
  emitOutputFailure = this.outputFailures.emit;

  send = (message: VoiceMessage): void => {
    this.sentMessages.push(message);
  };

  getMonotonicTimeMs = (): number => Date.now();

  getLoopPlaybackState = (): LoopPlaybackState => ({ ...this.playbackState });

  async start(): Promise<void> {
    if (this.shouldFailOnStart) {
      throw new Error('start() failed because shouldFailOnStart is true');
    }
    this.isRunning = true;
  }

  stop(): void {
    this.isRunning = false;
  }

  setVoice(voiceId: VoiceId): void {
    this.voiceId = voiceId;
  }

  setVibrato(depthCents: number, rateHz: number): void {
    this.vibrato = { depthCents, rateHz };
  }

  setLoopVolume(volume: number): void {
    this.loopVolume = volume;
  }

  auditionVoice(voiceId: VoiceId): void {
    this.auditionedVoiceIds.push(voiceId);
  }

  loadLoop(recording: Recording): void {
    this.recording = recording;
    this.isLoopPlaying = false;
    this.playbackState.positionMs = 0;
    this.playbackState.speed = this.loopSpeed;
  }

  playLoop(positionMs: number): void {
    this.isLoopPlaying = true;
    this.playbackState.positionMs = positionMs;
  }

  pauseLoop(): void {
    this.isLoopPlaying = false;
  }

  clearLoop(): void {
    this.recording = null;
    this.isLoopPlaying = false;
  }

  setLoopSpeed(speed: LoopSpeed): void {
    this.loopSpeed = speed;
  }
}
