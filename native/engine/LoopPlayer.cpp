#include "engine/LoopPlayer.h"

#include <cmath>

namespace glowstring {

namespace {

constexpr float kVolumeRampMs = 30;

}  // namespace

void LoopPlayer::reset() noexcept {
  notes_.clear();
  shouldStartHeldNotes_ = true;
}

void LoopPlayer::render(const BlockContext& context, MixBus& bus) noexcept {
  fetchCommand();
  updateVolume();
  if (remainingCycleCount_ > 0) {
    const Loop& loop = *channel_.commands.getCurrent().loop;
    if (shouldStartHeldNotes_) {
      shouldStartHeldNotes_ = false;
      startHeldNotes(loop, context);
    }
    advance(loop, context);
  }
  notes_.render(context, volume_.advance(static_cast<float>(context.blockMs)), bus);
}

void LoopPlayer::reportStatus() noexcept {
  LoopPlaybackState state{.positionMs = static_cast<float>(positionMs_), .speed = speed_};
  for (const std::optional<Message>& note : cursor_.getHeldNotes()) {
    if (note) {
      state.midiBySlot[note->slot] = transpose(note->midi);
    }
  }
  channel_.status.report(channel_.commands.getCurrent().revision, state);
}

void LoopPlayer::fetchCommand() noexcept {
  if (!channel_.commands.fetch()) {
    return;
  }
  const LoopCommand& command = channel_.commands.getCurrent();
  positionMs_ = command.positionMs;
  speed_ = command.speed;
  remainingCycleCount_ = command.cycleCount;
  cursor_ = command.cursor;
  notes_.fadeOutAll();
  shouldStartHeldNotes_ = true;
}

void LoopPlayer::updateVolume() noexcept {
  const float volume = channel_.volume;
  if (notes_.isEmpty()) {
    volume_ = LinearRamp(volume);
  } else if (volume != volume_.getTarget()) {
    volume_.setTarget(volume, kVolumeRampMs);
  }
}

void LoopPlayer::startHeldNotes(const Loop& loop, const BlockContext& context) noexcept {
  for (const std::optional<Message>& note : cursor_.getHeldNotes()) {
    if (note) {
      applyMessage(loop, {note->slot, MessageType::kOn, note->midi, note->gain}, 0, context);
    }
  }
}

/// Applies the events of one block. The wrap falls between two frames, and the fraction is
/// carried into the next cycle so that the loop never drifts.
void LoopPlayer::advance(const Loop& loop, const BlockContext& context) noexcept {
  double startFrame = 0;
  while (remainingCycleCount_ > 0) {
    const double msPerFrame = context.blockMs * speed_ / kBlockFrameCount;
    const auto getFrameAt = [&](double timeMs) {
      return startFrame + (timeMs - positionMs_) / msPerFrame;
    };
    const double endMs = positionMs_ + (kBlockFrameCount - startFrame) * msPerFrame;
    while (const LoopEvent* event = cursor_.readEventBefore(loop, endMs)) {
      const auto frameOffset = static_cast<int>(std::lround(getFrameAt(event->timeMs)));
      applyMessage(loop, event->message, frameOffset, context);
    }
    if (endMs < loop.lengthMs) {
      positionMs_ = endMs;
      return;
    }

    notes_.releaseAll();
    startFrame = getFrameAt(loop.lengthMs);
    positionMs_ = 0;
    speed_ = channel_.requestedSpeed;
    cursor_ = {};
    --remainingCycleCount_;
  }
}

void LoopPlayer::applyMessage(const Loop& loop, Message message, int frameOffset,
                              const BlockContext& context) noexcept {
  message.midi = transpose(message.midi);
  switch (message.type) {
    case MessageType::kOn:
      notes_.startNote(voices_.getVoice(loop.voiceId), message, frameOffset, context);
      break;
    case MessageType::kMove:
      notes_.moveNote(message.slot, message.midi, message.gain);
      break;
    case MessageType::kOff:
      notes_.releaseNote(message.slot);
      break;
  }
}

float LoopPlayer::transpose(float midi) const noexcept {
  return speed_ == 2 ? midi + 12 : midi;
}

}  // namespace glowstring
