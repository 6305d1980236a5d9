import { MAX_QUANTITY } from '../../src/constants/limits';
import { BOARD_COLORS } from './circuitBoard';

const LONG_BIN_NAME = 'Antistatic drawer cabinet behind the oscilloscope, third row from the top';
const LONG_PART_NUMBER = 'STM32H747XIH6-DISCOVERYKITWITHDISPLAYANDCAMERA-REVISION-D03-TAPEANDREEL';
const LONG_DESCRIPTION =
  'Dual-core 480 MHz microcontroller with 2 MB flash, 1 MB RAM, MIPI display interface, ' +
  'Ethernet and hardware JPEG codec, in a 240-ball grid array, industrial temperature range';

/** Very long texts and the largest numbers, in the format of workshopParts and workshopProjects. */
export const EXTREME_WORKSHOP = {
  binNotes: { [LONG_BIN_NAME]: LONG_DESCRIPTION },
  parts: [
    [
      'International Semiconductor and Microelectronics Manufacturing Company',
      LONG_PART_NUMBER,
      LONG_DESCRIPTION,
      'Microcontrollers, processors and programmable logic devices',
      { [LONG_BIN_NAME]: 899_999, A1: 12_345 },
      MAX_QUANTITY,
    ],
    ['Yageo', 'RC0402FR-0710KL', '10 kΩ', 'Resistors', { A1: MAX_QUANTITY, A2: MAX_QUANTITY }],
    ['', '', LONG_DESCRIPTION, 'Hardware', { [LONG_BIN_NAME]: 0 }, MAX_QUANTITY],
  ],
  projects: [
    {
      title:
        'Solar-powered greenhouse climate controller with remote logging, frost alarm and automatic roof vents',
      description: `${LONG_DESCRIPTION}. `.repeat(6),
      boardColor: BOARD_COLORS.blue,
      photoCount: 10,
      lines: [
        [LONG_PART_NUMBER, MAX_QUANTITY],
        ['RC0402FR-0710KL', MAX_QUANTITY],
        [`Spare ${LONG_DESCRIPTION}`, MAX_QUANTITY],
      ],
      steps: [{ text: `${LONG_DESCRIPTION}. `.repeat(5), hasPhoto: true }, 'Test it.'],
    },
  ],
};
