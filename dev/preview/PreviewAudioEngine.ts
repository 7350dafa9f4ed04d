import engineWasmUrl from '../../build/wasm/engine.wasm?url';
import type {
  AudioEngine,
  AudioRoute,
  LoopPlaybackState,
} from '../../src/services/AudioEngine';
import type { LoopSpeed, Recording } from '../../src/types/loop.type';
import type { VoiceId, VoiceMessage } from '../../src/types/voice.type';
import { createEmitter } from '../../src/utils/createEmitter';
import WasmEngine from '../wasm/WasmEngine';
import processorUrl from './engineProcessor?worker&url';
import {
  ENGINE_PROCESSOR_NAME,
  type EngineCall,
  type EngineMethodName,
  type PlaybackReport,
} from './engineProtocol';

/** A browser starts audio only in a user gesture. For touch, that is the lift. */
const USER_GESTURE_EVENTS = ['pointerdown', 'pointerup', 'keydown'];

const engineModule = await WebAssembly.compileStreaming(fetch(engineWasmUrl));

/** The real engine in an AudioWorklet. */
export default class PreviewAudioEngine implements AudioEngine {
  private readonly context = new AudioContext({ latencyHint: 'interactive' });
  private readonly node = this.createNode();
  /**
   * Never renders. The worklet answers asynchronously, so this instance gives
   * the immediate result of a loop command: its error or its start state.
   */
  private readonly localEngine = new WasmEngine(engineModule);
  private readonly routeChanges = createEmitter<AudioRoute>();
  private playbackState = this.localEngine.getLoopPlaybackState();
  private loopRevision = 0;
  private hasLoopPlayed = false;

  onRouteChange = this.routeChanges.subscribe;
  // A browser reports neither of these.
  onInterruption: AudioEngine['onInterruption'] = () => () => {};
  onOutputFailure: AudioEngine['onOutputFailure'] = () => () => {};

  send = (message: VoiceMessage): void => this.postCall('send', message);
  getMonotonicTimeMs = (): number => performance.now();
  getLoopPlaybackState = (): LoopPlaybackState => this.playbackState;

  constructor() {
    for (const eventName of USER_GESTURE_EVENTS) {
      window.addEventListener(eventName, () => this.context.resume(), true);
    }
  }

  async start(): Promise<void> {
    if (!this.localEngine.isStreamOpen) {
      this.localEngine.openStream(this.context.sampleRate);
      this.postCall('openStream', this.context.sampleRate);
      this.routeChanges.emit({ isBluetooth: false });
    }
    await this.node;
  }

  stop(): void {
    this.localEngine.closeStream();
    this.postCall('closeStream');
  }

  setVoice(voiceId: VoiceId): void {
    this.postCall('setVoice', voiceId);
  }

  setVibrato(depthCents: number, rateHz: number): void {
    this.postCall('setVibrato', depthCents, rateHz);
  }

  setLoopVolume(volume: number): void {
    this.postCall('setLoopVolume', volume);
  }

  auditionVoice(voiceId: VoiceId): void {
    this.postCall('auditionVoice', voiceId);
  }

  loadLoop(recording: Recording): void {
    this.localEngine.loadLoop(recording);
    this.hasLoopPlayed = false;
    this.beginLoopRevision();
    this.postCall('loadLoop', recording);
  }

  playLoop(positionMs: number): void {
    // A resumed cycle keeps its speed, which only the worklet has followed.
    const isResuming = this.hasLoopPlayed && positionMs > 0;
    this.localEngine.playLoop(positionMs);
    this.hasLoopPlayed = true;
    this.beginLoopRevision(
      isResuming ? { speed: this.playbackState.speed } : {},
    );
    this.postCall('playLoop', positionMs);
  }

  pauseLoop(): void {
    const { positionMs, speed } = this.playbackState;
    this.beginLoopRevision({ positionMs, speed });
    this.postCall('pauseLoop');
  }

  clearLoop(): void {
    this.localEngine.clearLoop();
    this.beginLoopRevision();
    this.postCall('clearLoop');
  }

  setLoopSpeed(speed: LoopSpeed): void {
    this.localEngine.setLoopSpeed(speed);
    this.postCall('setLoopSpeed', speed);
  }

  private async createNode(): Promise<AudioWorkletNode> {
    await this.context.audioWorklet.addModule(processorUrl);
    const node = new AudioWorkletNode(this.context, ENGINE_PROCESSOR_NAME, {
      numberOfInputs: 0,
      outputChannelCount: [1],
      processorOptions: { engineModule },
    });
    node.port.onmessage = ({ data }: MessageEvent<PlaybackReport>) => {
      if (data.loopRevision === this.loopRevision) {
        this.playbackState = data.state;
      }
    };
    node.connect(this.context.destination);
    return node;
  }

  /** Replaces the state and ignores the reports that are still in transit. */
  private beginLoopRevision(keptState: Partial<LoopPlaybackState> = {}): void {
    this.loopRevision += 1;
    this.playbackState = {
      ...this.localEngine.getLoopPlaybackState(),
      ...keptState,
    };
  }

  /** Calls made before the node exists are delivered in order once it does. */
  private postCall<Name extends EngineMethodName>(
    methodName: Name,
    ...methodArguments: Parameters<WasmEngine[Name]>
  ): void {
    const call: EngineCall<Name> = {
      methodName,
      methodArguments,
      loopRevision: this.loopRevision,
    };
    this.node.then(node => node.port.postMessage(call));
  }
}
