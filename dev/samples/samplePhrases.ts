import type { Phrase } from './sampleRecordings';

/** The last names exercise the layout: 40 characters, right-to-left, emoji, markup. */
export const SAMPLE_PHRASES: Phrase[] = [
  {
    name: 'Intro',
    voiceId: 'buzzy',
    stepMs: 250,
    lines: ['55 - ~58 ~62 - . 64 - ~67 - - ~63 ~60 - - .'],
  },
  {
    name: 'Slow chords',
    voiceId: 'glass',
    stepMs: 700,
    lines: [
      '50 - - - - . 53 - - - - . 48 - - - - .',
      '57 - - - - . 60 - - - - . 55 - - - - .',
      '65 - - - - . 69 - - - - . 64 - - - - .',
    ],
  },
  {
    name: 'Night drive',
    voiceId: 'theremin',
    stepMs: 680,
    lines: ['57 ~64 ~69 - ~64 ~60 ~67 ~72 - ~64 ~62 .'],
  },
  {
    name: 'Riff',
    voiceId: 'bass',
    stepMs: 150,
    lines: [
      '40 - . 40 - . 43 - . 38 - ~41 ~43 - - .',
      '. . . . . . . . . 50 - - - - - .',
    ],
  },
  {
    name: 'The long way home, with all four fingers',
    voiceId: 'hollow',
    stepMs: 2400,
    lines: [
      '48 - ~45 - - ~41 - ~43 - .',
      '. 55 ~52 - - ~48 - ~50 - .',
      '. . 60 - ~62 ~57 - ~59 - .',
      '. . . 69 ~71 ~69 ~65 ~67 - .',
    ],
  },
  {
    name: 'لحن المساء',
    voiceId: 'lead',
    stepMs: 320,
    lines: ['62 ~63 ~66 - ~67 ~69 - . 70 ~69 ~67 ~66 ~63 ~62 - .'],
  },
  {
    name: 'Moonrise 🌙✨',
    voiceId: 'glass',
    stepMs: 450,
    lines: ['60 . 64 . 67 . 72 . 76 - - .', '48 - - - - ~52 - - ~55 - - .'],
  },
  {
    name: '{{name}} $t(save) <b>&',
    voiceId: 'buzzy',
    stepMs: 200,
    lines: ['72 ~60 . 69 ~57 . 67 ~55 . 55 ~60 .'],
  },
];
