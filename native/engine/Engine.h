#pragma once

#include <array>
#include <atomic>
#include <optional>
#include <span>
#include <string>

#include "engine/AuditionPlayer.h"
#include "engine/Block.h"
#include "engine/Limiter.h"
#include "engine/LivePlayer.h"
#include "engine/LoopPlayer.h"
#include "engine/LoopTransport.h"
#include "engine/MixBus.h"
#include "engine/VoiceBank.h"

namespace glowstring {

/// The synthesizer and loop player. Each group of members below names its thread. The groups may
/// run concurrently, except for prepare() and render(), and none ever waits for another.
/// A value out of range is clamped, and a call with a non-finite value or a bad index is ignored.
class Engine {
 public:
  /// Allocates and computes the wavetables. The sample rate starts at 48 kHz.
  Engine();

  // Stream-control thread, before each stream opens.

  /// Discards every tail, audition and unread tap. Fingers that are down sound again. The loop,
  /// its position and the settings are kept.
  void prepare(double sampleRateHz);

  // Audio thread.

  /// Writes `frameCount` mono frames. Never allocates, frees or locks.
  void render(float* output, int frameCount) noexcept;

  // UI thread.

  /// `slot` is 0 to 3. `type` is 0 (on), 1 (move) or 2 (off). `midi` is 0 to 127 and `gain` is
  /// 0 to 1; an `off` ignores both.
  void send(double slot, double type, double midi, double gain) noexcept;

  // JS thread.

  /// `voiceIndex` is a VoiceId. Held notes crossfade to it. The loop keeps its own voice.
  void setVoice(int voiceIndex);
  /// Plays a one-second phrase that takes no slot.
  void auditionVoice(int voiceIndex);
  /// `depthCents` is the peak deviation, 0 to 50. `rateHz` is 3 to 8.
  void setVibrato(double depthCents, double rateHz);
  /// `volume` is linear, 0 to 1.
  void setLoopVolume(double volume);

  /// Replaces the loop and leaves it paused at position 0. `encodedEvents` holds five numbers per
  /// event: tMs, slot, type, midi, gain. On invalid input, returns the error and changes nothing.
  std::optional<std::string> loadLoop(std::span<const double> encodedEvents, double lengthMs,
                                      int voiceIndex);
  /// `positionMs` is in recorded time and wraps at the loop's length. A negative or non-finite
  /// value counts as 0.
  void playLoop(double positionMs);
  /// Plays from position 0, then lets the notes ring out. It ends an offline render.
  void playLoopCycles(int cycleCount);
  void pauseLoop();
  void clearLoop();
  /// `speed` is 1 or 2. It applies from the next wrap, playLoop(0) or first play after a load.
  void setLoopSpeed(int speed);

  // Any thread.

  /// Returns positionMs, speed, then the pitch of each slot, which is negative if it is silent.
  /// It reflects a loop command as soon as that returns.
  std::array<double, 6> getLoopPlaybackState() const noexcept;

 private:
  void renderBlock() noexcept;

  const VoiceBank voices_;
  LoopChannel loopChannel_;
  LoopTransport loopTransport_{loopChannel_};
  std::atomic<float> vibratoDepthCents_ = 15;
  std::atomic<float> vibratoRateHz_ = 5.5F;

  LivePlayer livePlayer_{voices_};
  LoopPlayer loopPlayer_{voices_, loopChannel_};
  AuditionPlayer auditionPlayer_{voices_};
  BlockContext context_;
  MixBus bus_;
  Limiter limiter_;
  Block outputBlock_{};
  int unreadFrameCount_ = 0;  ///< At the end of outputBlock_.
};

}  // namespace glowstring
