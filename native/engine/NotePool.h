#pragma once

#include <vector>

#include "engine/Note.h"

namespace glowstring {

/// The notes of one player: one held note per slot, and the notes that are in their release.
/// Only the constructor allocates. Every other call belongs to the audio thread.
class NotePool {
 public:
  NotePool();

  /// Releases the slot's note, if any, and starts one `frameOffset` frames into the next block.
  void startNote(const Voice& voice, const Message& message, int frameOffset,
                 const BlockContext& context) noexcept;
  /// These two do nothing if `slot` holds no note.
  void moveNote(int slot, float midi, float gain) noexcept;
  void releaseNote(int slot) noexcept;

  /// Crossfades each held note to `voice`.
  void changeVoice(const Voice& voice) noexcept;
  void releaseAll() noexcept;
  void fadeOutAll() noexcept;
  /// Removes every note at once, which would click on an open stream.
  void clear() noexcept { notes_.clear(); }

  bool isEmpty() const noexcept { return notes_.empty(); }

  /// Adds one block of every note to `bus`.
  void render(const BlockContext& context, float volume, MixBus& bus) noexcept;

 private:
  Note* findHeldNote(int slot) noexcept;
  void fadeOutUnisonNotes(float midi) noexcept;
  void addNote(const Note& note) noexcept;

  std::vector<Note> notes_;  ///< Oldest first. It never outgrows its initial capacity.
};

}  // namespace glowstring
