#include "engine/NotePool.h"

#include <algorithm>
#include <cmath>

namespace glowstring {

namespace {

/// A new note fades out the oldest released one when this many are in their release.
constexpr int kMaxReleasingNoteCount = 8;
/// The held and releasing notes, and as many again that are fading out.
constexpr int kNoteCapacity = 2 * (kSlotCount + kMaxReleasingNoteCount);
constexpr float kUnisonSemitones = 0.5F;

bool isReleasing(const Note& note) {
  return !note.isHeld() && !note.isFadingOut();
}

}  // namespace

NotePool::NotePool() {
  notes_.reserve(kNoteCapacity);
}

void NotePool::startNote(const Voice& voice, const Message& message, int frameOffset,
                         const BlockContext& context) noexcept {
  releaseNote(message.slot);
  fadeOutUnisonNotes(message.midi);
  if (std::count_if(notes_.begin(), notes_.end(), isReleasing) >= kMaxReleasingNoteCount) {
    std::find_if(notes_.begin(), notes_.end(), isReleasing)->fadeOut();
  }
  addNote(Note(voice, message, frameOffset, context));
}

void NotePool::moveNote(int slot, float midi, float gain) noexcept {
  if (Note* note = findHeldNote(slot)) {
    note->move(midi, gain);
  }
}

void NotePool::releaseNote(int slot) noexcept {
  if (Note* note = findHeldNote(slot)) {
    note->release();
  }
}

void NotePool::changeVoice(const Voice& voice) noexcept {
  for (int slot = 0; slot < kSlotCount; ++slot) {
    if (Note* note = findHeldNote(slot)) {
      Note replacement = *note;
      replacement.fadeInVoice(voice);
      note->fadeOut();
      addNote(replacement);
    }
  }
}

void NotePool::releaseAll() noexcept {
  for (Note& note : notes_) {
    note.release();
  }
}

void NotePool::fadeOutAll() noexcept {
  for (Note& note : notes_) {
    note.fadeOut();
  }
}

void NotePool::render(const BlockContext& context, float volume, MixBus& bus) noexcept {
  for (auto note = notes_.begin(); note != notes_.end();) {
    note->render(context, volume, bus);
    note = note->isFinished() ? notes_.erase(note) : std::next(note);
  }
}

Note* NotePool::findHeldNote(int slot) noexcept {
  for (Note& note : notes_) {
    if (note.isHeldBy(slot)) {
      return &note;
    }
  }
  return nullptr;
}

/// A tail at the pitch of a new note would reinforce or cancel it, depending on their phases.
void NotePool::fadeOutUnisonNotes(float midi) noexcept {
  for (Note& note : notes_) {
    if (!note.isHeld() && std::abs(note.getMidi() - midi) < kUnisonSemitones) {
      note.fadeOut();
    }
  }
}

void NotePool::addNote(const Note& note) noexcept {
  // The pool fills only when a dozen notes start within one fade-out, faster than fingers can.
  if (notes_.size() == kNoteCapacity) {
    notes_.erase(std::find_if(notes_.begin(), notes_.end(),
                              [](const Note& candidate) { return !candidate.isHeld(); }));
  }
  notes_.push_back(note);
}

}  // namespace glowstring
