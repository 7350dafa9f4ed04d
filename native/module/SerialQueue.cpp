#include "module/SerialQueue.h"

#include <utility>

namespace glowstring {

SerialQueue::SerialQueue() : thread_([this] { runTasks(); }) {}

void SerialQueue::post(Task task) {
  const std::lock_guard lock(mutex_);
  if (!isShutDown_) {
    tasks_.push_back(std::move(task));
    stateChanged_.notify_one();
  }
}

void SerialQueue::shutDown() {
  {
    const std::lock_guard lock(mutex_);
    isShutDown_ = true;
    stateChanged_.notify_one();
  }
  thread_.join();
}

void SerialQueue::runTasks() {
  while (const Task task = takeTask()) {
    task();
  }
}

SerialQueue::Task SerialQueue::takeTask() {
  std::unique_lock lock(mutex_);
  stateChanged_.wait(lock, [this] { return isShutDown_ || !tasks_.empty(); });
  if (tasks_.empty()) {
    return nullptr;
  }
  Task task = std::move(tasks_.front());
  tasks_.pop_front();
  return task;
}

}  // namespace glowstring
