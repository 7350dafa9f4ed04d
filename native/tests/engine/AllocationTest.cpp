#include <gtest/gtest.h>

#include <array>
#include <cstdlib>

#include "tests/engine/EngineTestSupport.h"

namespace {

/// Counts allocations and frees alike.
int heapOperationCount = 0;

}  // namespace

void* operator new(std::size_t byteCount) {
  ++heapOperationCount;
  return std::malloc(byteCount);
}

void operator delete(void* pointer) noexcept {
  ++heapOperationCount;
  std::free(pointer);
}

void operator delete(void* pointer, std::size_t /*byteCount*/) noexcept {
  operator delete(pointer);
}

namespace glowstring {
namespace {

template <typename Action>
int countHeapOperations(Action action) {
  const int countBefore = heapOperationCount;
  action();
  return heapOperationCount - countBefore;
}

int countHeapOperationsInRender(Engine& engine) {
  std::array<float, 96> buffer{};
  return countHeapOperations([&] { engine.render(buffer.data(), buffer.size()); });
}

TEST(AllocationTest, CounterSeesTheEngineAllocate) {
  Engine engine;

  EXPECT_GT(countHeapOperations([&] { engine.loadLoop({}, 1000, 0); }), 0);
}

TEST(AllocationTest, SendAndStateDoNotUseTheHeap) {
  Engine engine;

  const int count = countHeapOperations([&] {
    for (const double type : {kOn, kMove, kOff, -1.0}) {
      engine.send(0, type, 60, 1);
      engine.getLoopPlaybackState();
    }
  });

  EXPECT_EQ(count, 0);
}

TEST(AllocationTest, RenderDoesNotUseTheHeapWhenNotesFillThePools) {
  Engine engine;
  engine.loadLoop(encodeChord(60), 1, static_cast<int>(VoiceId::kGlass));
  engine.playLoop(0);

  for (int step = 0; step < 200; ++step) {
    for (int slot = 0; slot < kSlotCount; ++slot) {
      engine.send(slot, kOn, 40 + step % 60, 1);
    }
    engine.setVoice(step % kVoiceCount);
    engine.auditionVoice(step % kVoiceCount);

    ASSERT_EQ(countHeapOperationsInRender(engine), 0) << "step " << step;
  }
}

TEST(AllocationTest, RenderDoesNotFreeAReplacedOrClearedLoop) {
  Engine engine;

  for (int step = 0; step < 20; ++step) {
    engine.loadLoop(encodeChord(60), 1000, 0);
    engine.playLoop(0);
    ASSERT_EQ(countHeapOperationsInRender(engine), 0) << "load " << step;
    if (step % 2 == 0) {
      engine.clearLoop();
      ASSERT_EQ(countHeapOperationsInRender(engine), 0) << "clear " << step;
    }
  }
}

}  // namespace
}  // namespace glowstring
