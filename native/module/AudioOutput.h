#pragma once

#include <functional>
#include <memory>

#include "engine/Engine.h"

namespace glowstring {

// One platform output stream, whose audio callback calls Engine::render. It is open from its
// construction to its destruction, and no callback runs once the destructor has returned.
class AudioOutput {
 public:
  AudioOutput() = default;
  AudioOutput(const AudioOutput&) = delete;
  AudioOutput& operator=(const AudioOutput&) = delete;
  virtual ~AudioOutput() = default;

  virtual double getSampleRateHz() const = 0;

  // Starts the audio callback. Throws std::runtime_error on failure.
  virtual void start() = 0;
};

// Reports that the system stopped a stream. Callable from any thread but the audio thread, at any
// time, also after the AudioOutput has been destroyed.
using DisconnectHandler = std::function<void()>;

// Opens a stream on the current output device at that device's sample rate, without starting it.
// Throws std::runtime_error on failure.
using AudioOutputFactory =
    std::function<std::unique_ptr<AudioOutput>(std::shared_ptr<Engine>, DisconnectHandler)>;

}  // namespace glowstring
