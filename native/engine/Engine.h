#pragma once

#include <array>
#include <optional>
#include <span>
#include <string>

namespace glowstring {

class Engine {
 public:
  void prepare(double sampleRateHz);
  void render(float* output, int frameCount) noexcept;
  void send(double slot, double type, double midi, double gain) noexcept;

  void setVoice(int voiceIndex);
  void auditionVoice(int voiceIndex);
  void setVibrato(double depthCents, double rateHz);
  void setLoopVolume(double volume);

  std::optional<std::string> loadLoop(std::span<const double> encodedEvents, double lengthMs,
                                      int voiceIndex);
  void playLoop(double positionMs);
  void pauseLoop();
  void clearLoop();
  void setLoopSpeed(int speed);
  std::array<double, 6> getLoopPlaybackState() const noexcept;
};

}  // namespace glowstring
