#pragma once

#include <condition_variable>
#include <deque>
#include <functional>
#include <mutex>
#include <thread>

namespace glowstring {

// Runs tasks in order on a thread of its own.
class SerialQueue {
 public:
  using Task = std::function<void()>;

  SerialQueue();
  SerialQueue(const SerialQueue&) = delete;
  SerialQueue& operator=(const SerialQueue&) = delete;

  // Callable from any thread. After shutDown, the task is discarded.
  void post(Task task);

  // Waits for the posted tasks and ends the thread. The owner calls it once, before destruction.
  void shutDown();

 private:
  void runTasks();

  // Blocks until there is a task. Returns an empty one when the queue is shut down and drained.
  Task takeTask();

  std::mutex mutex_;
  std::condition_variable stateChanged_;
  std::deque<Task> tasks_;
  bool isShutDown_ = false;
  std::thread thread_;  // Last, because it reads the other members as soon as it starts.
};

}  // namespace glowstring
