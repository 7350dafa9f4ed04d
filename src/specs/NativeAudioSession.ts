import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/**
 * Audio focus on Android and `AVAudioSession` on iOS. Events fire only between
 * `activate` and `deactivate`.
 */
export interface Spec extends TurboModule {
  /** Rejects if the system refuses, as it does during a call. */
  activate(): Promise<void>;
  /** Lets other apps resume. Call it after the stream has closed. */
  deactivate(): void;
  isBluetoothOutput(): boolean;

  readonly onFocusLoss: CodegenTypes.EventEmitter<void>;
  readonly onHeadphonesRemoved: CodegenTypes.EventEmitter<void>;
  /** An open stream may now be on the wrong device, or on none. */
  readonly onOutputDeviceChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioSession');
