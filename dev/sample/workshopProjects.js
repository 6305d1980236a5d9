import { BOARD_COLORS } from './circuitBoard';

/**
 * Listed oldest first. A line is `[part number or description, quantity]`, and is free text when
 * the workshop has no such part. A step is its text, or `{ text, hasPhoto }`.
 */
export const SAMPLE_PROJECTS = [
  {
    title: 'Night light',
    description: 'Fades up when the hallway gets dark, and runs all winter on three AA cells.',
    boardColor: BOARD_COLORS.red,
    photoCount: 1,
    lines: [
      ['ATTINY85-20PU', 1],
      ['WP7113ID', 6],
      ['MFR-25FBF52-220R', 6],
      ['BC547B', 1],
      ['MFR-25FBF52-1K', 1],
    ],
    steps: [
      'Flash the ATtiny85 before it goes on the board.',
      { text: 'Solder the six LEDs in a ring, each with its own 220 Ω resistor.', hasPhoto: true },
      'Switch the ring with the transistor, through the 1 kΩ resistor on its base.',
    ],
  },
  {
    title: 'Light-up bike gloves',
    description: 'Pinch thumb and finger together, and an arrow on the back of the hand lights up.',
    photoCount: 0,
    lines: [
      ['Conductive thread, 2 ply', 1],
      ['Ösen 5 mm, brass', 4],
      ['Sewable LED', 10],
      ['Sewable coin cell holder', 2],
    ],
    steps: [
      'Chalk an arrow on the back of each glove.',
      'Sew five LEDs along each arrow, with every plus pad facing the wrist.',
      'Join the plus pads with one run of thread, and the minus pads with another.',
      'Set an eyelet in the thumb and one in the first finger, as the switch.',
      'Sew the cell holder inside the cuff, and seal the knots with nail varnish.',
    ],
  },
  {
    title: 'Plant watering alarm',
    description: 'Blinks when the basil is thirsty. Two screws in the soil are the sensor.',
    boardColor: BOARD_COLORS.blue,
    photoCount: 2,
    lines: [
      ['LM358P', 1],
      ['MFR-25FBF52-10K', 3],
      ['PTV09A-4020F-B504', 1],
      ['WP7113GD', 1],
      ['M3 × 8 pan head screw', 2],
      ['M3 hex nut', 2],
    ],
    steps: [
      'Wire one half of the LM358 as a comparator, with the potentiometer as its threshold.',
      { text: 'Bolt the two screws through the board, 15 mm apart.', hasPhoto: true },
      'Add the LED and its resistor to the output.',
      'Push the screws into dry soil, and turn the knob until the LED just comes on.',
    ],
  },
  {
    title: 'Stepped tone synth',
    description: 'Two timers, two knobs and a lot of noise.',
    boardColor: BOARD_COLORS.green,
    photoCount: 4,
    lines: [
      ['NE555P', 10],
      ['8 Ω speaker', 1],
      ['MFR-25FBF52-4K7', 4],
      ['WP7113ID', 2],
      ['M3 × 8 pan head screw', 4],
      ['PTV09A-4020F-B504', 2],
      ['K103K15X7RF5TL2', 2],
      ['ECA-1HM100', 1],
      ['B3F-1000', 5],
    ],
    steps: [
      'Solder the resistors first, then the sockets for the timers.',
      {
        text: 'Wire the first timer as an oscillator, with one potentiometer and 10 nF. It sets the pitch.',
        hasPhoto: true,
      },
      'Feed its output into the trigger pin of the second timer, wired as a one-shot.',
      'Repeat the pair for each of the five buttons.',
      { text: 'Connect the speaker through the 10 µF capacitor. Mind the stripe.', hasPhoto: true },
      'Screw the board into its case, connect 9 V, and turn both knobs slowly.',
    ],
  },
];
