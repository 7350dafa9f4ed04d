add_library(glowstring_engine STATIC
  AuditionPlayer.cpp
  Engine.cpp
  Envelope.cpp
  Limiter.cpp
  LivePlayer.cpp
  Loop.cpp
  LoopCursor.cpp
  LoopPlayer.cpp
  LoopStatus.cpp
  LoopTransport.cpp
  Message.cpp
  Note.cpp
  NotePool.cpp
  Oscillator.cpp
  PitchSmoother.cpp
  Spectrum.cpp
  TouchMailbox.cpp
  Vibrato.cpp
  VoiceBank.cpp
  VoiceDefinition.cpp
  Wavetable.cpp
)
target_include_directories(glowstring_engine PUBLIC ..)
target_compile_features(glowstring_engine PUBLIC cxx_std_20)
# An unoptimized build is too slow for an audio callback, so debug builds use -O2 too.
target_compile_options(glowstring_engine PRIVATE -O2 -fno-exceptions -Wall -Wextra -Werror)
set_target_properties(glowstring_engine PROPERTIES POSITION_INDEPENDENT_CODE ON)
