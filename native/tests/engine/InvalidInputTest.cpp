#include <gtest/gtest.h>

#include <array>
#include <limits>
#include <random>

#include "tests/engine/EngineTestSupport.h"

namespace glowstring {
namespace {

constexpr double kNan = std::numeric_limits<double>::quiet_NaN();
constexpr double kInfinity = std::numeric_limits<double>::infinity();
constexpr float kPeakLimit = Limiter::kCeiling + 1e-6F;

std::vector<float> renderNote(double midi, double gain) {
  Engine engine;
  engine.send(0, kOn, midi, gain);
  return renderFrames(engine, 1024);
}

TEST(InvalidMessageTest, IsIgnored) {
  Engine engine;

  for (const double slot : {-1.0, 4.0, 0.5, 1e300, kNan}) {
    engine.send(slot, kOn, 60, 1);
  }
  for (const double type : {-1.0, 3.0, 0.5, kNan}) {
    engine.send(0, type, 60, 1);
  }
  for (const double value : {kNan, kInfinity, -kInfinity}) {
    engine.send(0, kOn, value, 1);
    engine.send(0, kOn, 60, value);
  }

  EXPECT_EQ(measurePeak(renderFrames(engine, 1024)), 0);
}

TEST(InvalidMessageTest, HasItsPitchAndGainClamped) {
  EXPECT_EQ(renderNote(1e300, 1e300), renderNote(127, 1));
  EXPECT_EQ(renderNote(-5, 1), renderNote(0, 1));
}

TEST(InvalidMessageTest, OffWithNonFiniteValuesStillReleases) {
  Engine engine;
  engine.send(0, kOn, 60, 1);

  engine.send(0, kOff, kNan, kNan);

  EXPECT_EQ(measurePeakAfterRelease(engine), 0);
}

TEST(InvalidMessageTest, MoveAfterOffDoesNotRestartTheNote) {
  Engine engine;
  engine.send(0, kOn, 60, 1);
  engine.send(0, kOff, 60, 1);

  engine.send(0, kMove, 62, 1);

  EXPECT_EQ(measurePeakAfterRelease(engine), 0);
}

TEST(InvalidSettingTest, IsIgnored) {
  Engine engine;

  engine.prepare(kNan);
  engine.setVoice(kVoiceCount);
  engine.auditionVoice(-1);
  engine.setVibrato(kNan, kInfinity);
  engine.send(0, kOn, 60, 1);

  EXPECT_EQ(renderFrames(engine, 1024), renderNote(60, 1));
}

TEST(InvalidLoopTest, LengthIsRefused) {
  Engine engine;

  EXPECT_EQ(engine.loadLoop({}, 0, 0), "lengthMs must be from 1 to 600000, got 0");
  EXPECT_EQ(engine.loadLoop({}, kInfinity, 0), "lengthMs must be from 1 to 600000, got inf");
  EXPECT_NE(engine.loadLoop({}, kNan, 0), std::nullopt);
}

TEST(InvalidLoopTest, VoiceIndexIsRefused) {
  EXPECT_EQ(Engine().loadLoop({}, 1000, 6), "voiceIndex must be from 0 to 5, got 6");
}

TEST(InvalidLoopTest, TruncatedEventIsRefused) {
  EXPECT_EQ(Engine().loadLoop(std::vector<double>(7), 1000, 0),
            "encodedEvents must hold five numbers per event, got 7 numbers");
}

TEST(InvalidLoopTest, ExcessiveEventCountIsRefused) {
  EXPECT_EQ(Engine().loadLoop(std::vector<double>(250'001 * kValuesPerLoopEvent), 1000, 0),
            "event count must be at most 250000, got 250001");
}

TEST(InvalidLoopTest, PlayWithoutALoopIsSilent) {
  Engine engine;

  engine.playLoop(100);

  EXPECT_EQ(measurePeak(renderFrames(engine, 1024)), 0);
}

TEST(ExtremeInputTest, LoopShorterThanOneBlockStaysUnderTheCeiling) {
  Engine engine;
  engine.prepare(8000);
  engine.setLoopSpeed(2);
  ASSERT_EQ(engine.loadLoop(encodeChord(60), 1, 0), std::nullopt);

  engine.playLoop(0);

  EXPECT_LE(measurePeak(renderFrames(engine, 4096)), kPeakLimit);
}

TEST(ExtremeInputTest, NewestTouchSoundsAfterMoreTapsThanTheMailboxHolds) {
  Engine engine;
  for (int tap = 0; tap < 1000; ++tap) {
    engine.send(0, kOn, 60, 1);
    engine.send(0, kOff, 60, 1);
  }

  engine.send(0, kOn, 60, 1);

  EXPECT_GT(measurePeakAfterRelease(engine), 0.1F);
}

/// Calls the engine at random, with plausible values and with boundary values.
class RandomCaller {
 public:
  explicit RandomCaller(Engine& engine) : engine_(engine) {}

  void callOnce() {
    switch (pickIndex(20)) {
      case 0:
        return engine_.prepare(pickValue(200'000));
      case 1:
        return engine_.setVoice(pickIndex(8) - 1);
      case 2:
        return engine_.auditionVoice(pickIndex(8) - 1);
      case 3:
        return engine_.setVibrato(pickValue(50), pickValue(8));
      case 4:
        return engine_.setLoopVolume(pickValue(1));
      case 5:
        return loadRandomLoop();
      case 6:
        return engine_.playLoop(pickValue(100));
      case 7:
        return engine_.pauseLoop();
      case 8:
        return engine_.setLoopSpeed(pickIndex(5) - 1);
      default:
        return engine_.send(pickIndex(6) - 1, pickIndex(4), pickValue(140), pickValue(1));
    }
  }

  int pickIndex(int count) { return static_cast<int>(random_() % count); }

 private:
  double pickValue(double max) {
    constexpr std::array kBoundaries{kNan, kInfinity, -kInfinity, 1e300, -1e300, 1e-320, 0.0, -1.0};
    return pickIndex(10) == 0 ? kBoundaries[pickIndex(kBoundaries.size())]
                              : std::uniform_real_distribution(0.0, max)(random_);
  }

  void loadRandomLoop() {
    std::vector<double> values;
    for (int timeMs = 0; timeMs < 20; timeMs += pickIndex(10)) {
      values.insert(values.end(), {1.0 * timeMs, 1.0 * pickIndex(4), 1.0 * pickIndex(3),
                                   pickValue(140), pickValue(1)});
    }
    engine_.loadLoop(values, pickValue(100), pickIndex(7));
  }

  Engine& engine_;
  std::mt19937 random_{1};
};

TEST(ExtremeInputTest, RandomCallsKeepTheOutputFiniteAndUnderTheCeiling) {
  Engine engine;
  RandomCaller caller(engine);

  for (int step = 0; step < 10'000; ++step) {
    caller.callOnce();

    ASSERT_LE(measurePeak(renderFrames(engine, caller.pickIndex(200))), kPeakLimit)
        << "step " << step;
  }
}

}  // namespace
}  // namespace glowstring
