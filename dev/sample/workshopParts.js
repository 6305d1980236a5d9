export const SAMPLE_BIN_NOTES = {
  B2: 'Blue cabinet, row 2',
  'Shelf 2': 'Above the soldering station',
};

/** Brand, part number, description, category, quantities by bin, minimum quantity. */
export const SAMPLE_PARTS = [
  ['Espressif', 'ESP32-DEVKITC-32E', 'Wi-Fi and Bluetooth dev board', 'Boards', { 'Shelf 2': 3 }],
  ['Raspberry Pi', 'SC0915', 'Pico, RP2040 board', 'Boards', { 'Shelf 2': 2 }],
  ['Arduino', 'A000005', 'Nano, ATmega328P board', 'Boards', { 'Shelf 2': 1 }, 2],
  ['Yageo', 'MFR-25FBF52-4K7', '4.7 kΩ 1% 0.25 W metal film', 'Resistors', { A3: 182 }],
  ['Yageo', 'MFR-25FBF52-10K', '10 kΩ 1% 0.25 W metal film', 'Resistors', { A3: 240 }],
  ['Yageo', 'MFR-25FBF52-220R', '220 Ω 1% 0.25 W metal film', 'Resistors', { A2: 96 }],
  ['Yageo', 'MFR-25FBF52-1K', '1 kΩ 1% 0.25 W metal film', 'Resistors', { A2: 150 }],
  ['Bourns', 'PTV09A-4020F-B504', '500 kΩ linear potentiometer', 'Resistors', { A10: 4 }],
  [
    'Texas Instruments',
    'NE555P',
    'Precision timer, DIP-8',
    'ICs',
    { B2: 5, 'Breadboard kit': 3 },
    10,
  ],
  ['Texas Instruments', 'LM358P', 'Dual op amp, DIP-8', 'ICs', { B2: 14 }],
  ['Texas Instruments', 'TL072CP', 'JFET op amp, DIP-8', 'ICs', { B2: 6 }],
  ['Texas Instruments', 'SN74HC595N', '8-bit shift register, DIP-16', 'ICs', { B1: 9 }],
  ['Microchip', 'ATTINY85-20PU', '8-bit MCU, DIP-8', 'ICs', { B1: 11 }],
  ['Kingbright', 'WP7113ID', 'Red 5 mm diffused LED', 'LEDs', { C1: 64 }],
  ['Kingbright', 'WP7113GD', 'Green 5 mm diffused LED', 'LEDs', { C1: 38 }],
  ['Vishay', 'K104K15X7RF5TL2', '100 nF 50 V ceramic', 'Capacitors', { A1: 0 }, 20],
  ['Vishay', 'K103K15X7RF5TL2', '10 nF 50 V ceramic', 'Capacitors', { A1: 45 }],
  ['Panasonic', 'ECA-1HM100', '10 µF 50 V electrolytic', 'Capacitors', { A1: 27 }],
  ['onsemi', 'BC547B', 'NPN transistor, 45 V, TO-92', 'Transistors', { B3: 50 }],
  ['onsemi', '1N4148', 'Small signal diode, DO-35', 'Diodes', { B3: 120 }],
  ['Omron', 'B3F-1000', 'Tactile switch, 6 mm', 'Switches', { C2: 22 }],
  ['Bosch', 'BME280', 'Temperature, humidity and pressure', 'Sensors', { C2: 2 }],
  ['', '', 'M3 × 8 pan head screw', 'Hardware', { D4: 1250 }],
  ['', '', 'M3 hex nut', 'Hardware', { D4: 800 }],
  ['Adafruit', '', 'Conductive thread, 2 ply', 'Textiles', { 'Craft box': 2 }],
  ['', '', 'Ösen 5 mm, brass', 'Textiles', { 'Craft box': 140 }],
];

export const SAMPLE_DATASHEET_URLS = {
  NE555P: 'https://www.ti.com/lit/ds/symlink/ne555.pdf',
  LM358P: 'https://www.ti.com/lit/ds/symlink/lm358.pdf',
};
