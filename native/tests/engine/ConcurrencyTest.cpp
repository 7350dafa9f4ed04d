#include <gtest/gtest.h>

#include <atomic>
#include <functional>
#include <thread>

#include "engine/TripleBuffer.h"
#include "tests/engine/EngineTestSupport.h"

namespace glowstring {
namespace {

constexpr int kIterationCount = 5000;
/// Lower, because each handoff waits for the other thread to be scheduled.
constexpr int kHandoffCount = 200;

/// Calls `action` repeatedly on another thread, from construction to destruction.
class RepeatingThread {
 public:
  explicit RepeatingThread(const std::function<void()>& action)
      : thread_([this, action] {
          while (!shouldStop_) {
            action();
            hasRun_ = true;
          }
        }) {
    while (!hasRun_) {
      std::this_thread::yield();
    }
  }

  ~RepeatingThread() {
    shouldStop_ = true;
    thread_.join();
  }

 private:
  std::atomic<bool> shouldStop_ = false;
  std::atomic<bool> hasRun_ = false;
  std::thread thread_;
};

void tapEverySlot(Engine& engine) {
  for (const double type : {kOn, kMove, kOff}) {
    for (int slot = 0; slot < kSlotCount; ++slot) {
      engine.send(slot, type, 60 + type, 1);
    }
  }
}

TEST(ConcurrencyTest, NoOffIsLostWhileTheAudioThreadRuns) {
  Engine engine;
  {
    const RepeatingThread audioThread([&] { renderFrames(engine, 32); });
    for (int iteration = 0; iteration < kIterationCount; ++iteration) {
      tapEverySlot(engine);
    }
  }

  EXPECT_EQ(measurePeakAfterRelease(engine), 0);
}

TEST(ConcurrencyTest, EveryCallMayRunWhileTheStreamReopens) {
  Engine engine;
  {
    const RepeatingThread streamThread([&] {
      engine.prepare(44'100);
      renderFrames(engine, 256);
    });
    const RepeatingThread uiThread([&] {
      tapEverySlot(engine);
      engine.getLoopPlaybackState();
    });
    for (int iteration = 0; iteration < kIterationCount; ++iteration) {
      engine.setVoice(iteration % kVoiceCount);
      engine.auditionVoice(iteration % kVoiceCount);
      engine.setVibrato(iteration % 50, 5);
      engine.setLoopVolume(iteration % 2);
      engine.setLoopSpeed(1 + iteration % 2);
      engine.loadLoop(encodeChord(60), 10, iteration % kVoiceCount);
      engine.playLoop(iteration);
      engine.pauseLoop();
      engine.clearLoop();
    }
  }

  engine.prepare(48'000);
  EXPECT_EQ(measurePeak(renderFrames(engine, 1024)), 0);
}

TEST(ConcurrencyTest, StateNeverShowsTheReplacedLoop) {
  constexpr int kFirstPitchIndex = 2;
  Engine engine;
  const RepeatingThread audioThread([&] { renderFrames(engine, 32); });

  for (int iteration = 0; iteration < kHandoffCount; ++iteration) {
    const double midi = 40 + iteration % 40;
    engine.loadLoop(encodeChord(midi), 60'000, 0);
    ASSERT_EQ(engine.getLoopPlaybackState(), (std::array<double, 6>{0, 1, -1, -1, -1, -1}));

    engine.playLoop(1);
    double reportedMidi = kSilentMidi;
    while (reportedMidi == kSilentMidi) {
      std::this_thread::yield();
      reportedMidi = engine.getLoopPlaybackState()[kFirstPitchIndex];
    }
    ASSERT_EQ(reportedMidi, midi);
  }
}

TEST(ConcurrencyTest, TripleBufferDeliversWholeValuesInOrder) {
  TripleBuffer<std::array<int, 16>> buffer;
  int writtenCount = 0;
  const RepeatingThread writer([&] {
    std::array<int, 16> value{};
    value.fill(++writtenCount);
    buffer.write(value);
  });

  int previous = 0;
  for (int iteration = 0; iteration < kHandoffCount; ++iteration) {
    while (!buffer.fetch()) {
      std::this_thread::yield();
    }
    ASSERT_EQ(buffer.getCurrent().front(), buffer.getCurrent().back());
    ASSERT_GT(buffer.getCurrent().front(), previous);
    previous = buffer.getCurrent().front();
  }
}

}  // namespace
}  // namespace glowstring
