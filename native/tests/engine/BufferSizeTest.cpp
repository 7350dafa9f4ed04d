#include <gtest/gtest.h>

#include "tests/engine/EngineTestSupport.h"

namespace glowstring {
namespace {

std::vector<float> renderInBuffersOf(int bufferFrameCount) {
  Engine engine;
  engine.loadLoop(encodeChord(55), 123, 0);
  engine.playLoop(0);
  engine.send(0, kOn, 60, 1);
  std::vector<float> output;
  while (output.size() < kFramesPerSecond / 2) {
    const std::vector<float> buffer = renderFrames(engine, bufferFrameCount);
    output.insert(output.end(), buffer.begin(), buffer.end());
  }
  output.resize(kFramesPerSecond / 2);
  return output;
}

class BufferSizeTest : public testing::TestWithParam<int> {};

TEST_P(BufferSizeTest, DoesNotChangeTheOutput) {
  EXPECT_EQ(renderInBuffersOf(GetParam()), renderInBuffersOf(kBlockFrameCount));
}

INSTANTIATE_TEST_SUITE_P(FrameCounts, BufferSizeTest, testing::Values(1, 31, 33, 441, 4096));

TEST(EmptyBufferTest, IsNotWritten) {
  Engine engine;
  float sample = 7;

  engine.render(&sample, 0);
  engine.render(&sample, -1);

  EXPECT_EQ(sample, 7);
}

}  // namespace
}  // namespace glowstring
