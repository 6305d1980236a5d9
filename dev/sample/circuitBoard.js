const WIDTH = 1200;
const HEIGHT = 900;
const GRID = 30;
const PAD_COLOR = '#EFCB63';
const PIN_COLOR = '#D5D9DE';

export const BOARD_COLORS = {
  blue: '#1B3F8F',
  purple: '#4B2A85',
  green: '#0F6B47',
  red: '#7B1E2B',
  black: '#22252A',
  amber: '#9A5B00',
  teal: '#0C6470',
};

/** Returns `pickInteger(min, max)`, a deterministic generator with inclusive bounds. */
function createIntegerPicker(seedText) {
  let state = [...seedText].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 65521, 1);
  return function pickInteger(min, max) {
    state = (state * 48271 + 1) % 2147483647;
    return min + (Math.floor(state / 256) % (max - min + 1));
  };
}

function drawTrace(pickInteger, y) {
  const x = pickInteger(-2, WIDTH / GRID) * GRID;
  const direction = pickInteger(0, 1) ? 1 : -1;
  const firstRun = pickInteger(2, 7) * GRID * direction;
  const bend = pickInteger(1, 2) * GRID;
  const secondRun = pickInteger(2, 7) * GRID * direction;
  const endX = x + firstRun + bend * direction + secondRun;
  return `
    <path d="M${x} ${y} h${firstRun} l${bend * direction} ${bend} h${secondRun}" fill="none"
      stroke="#FFFFFF" stroke-opacity="0.2" stroke-width="7" stroke-linejoin="round"/>
    <circle cx="${x}" cy="${y}" r="12" fill="${PAD_COLOR}"/>
    <circle cx="${endX}" cy="${y + bend}" r="7" fill="${PAD_COLOR}"/>`;
}

function drawChip(pinsPerSide, rotation) {
  const halfWidth = pinsPerSide * 24 + 12;
  const pins = Array.from({ length: pinsPerSide }, (_, index) => {
    const x = -halfWidth + 24 + index * 48;
    return `<rect x="${x}" y="-118" width="24" height="236" rx="6" fill="${PIN_COLOR}"/>`;
  });
  return `
    <g transform="translate(${WIDTH / 2} ${HEIGHT / 2}) rotate(${rotation})">
      ${pins.join('')}
      <rect x="${-halfWidth}" y="-84" width="${halfWidth * 2}" height="168" rx="16" fill="#17181B"/>
      <circle cx="${-halfWidth + 36}" cy="48" r="13" fill="#3A3C42"/>
    </g>`;
}

function drawResistor(x, y) {
  return `
    <rect x="${x - 52}" y="${y - 20}" width="104" height="40" rx="6" fill="${PIN_COLOR}"/>
    <rect x="${x - 32}" y="${y - 20}" width="64" height="40" fill="#17181B"/>`;
}

function drawCapacitor(x, y) {
  return `
    <circle cx="${x}" cy="${y}" r="58" fill="#17181B"/>
    <circle cx="${x}" cy="${y}" r="44" fill="${PIN_COLOR}"/>
    <path d="M${x - 26} ${y} h52 M${x} ${y - 26} v52" stroke="#9AA0A8" stroke-width="5"/>`;
}

function drawLed(x, y) {
  return `
    <circle cx="${x}" cy="${y}" r="58" fill="#FF6B57" fill-opacity="0.25"/>
    <circle cx="${x}" cy="${y}" r="36" fill="#FF5A48"/>
    <circle cx="${x - 11}" cy="${y - 11}" r="10" fill="#FFFFFF" fill-opacity="0.7"/>`;
}

/** An SVG picture of a circuit board. The same `seedText` always gives the same layout. */
export function drawCircuitBoard(seedText, color) {
  const pickInteger = createIntegerPicker(seedText);
  const traces = Array.from({ length: 44 }, (_, index) =>
    drawTrace(pickInteger, (index % (HEIGHT / GRID)) * GRID),
  );
  const cornerPositions = [
    [250, 220],
    [950, 240],
    [260, 680],
    [940, 670],
  ];
  const components = cornerPositions.map(([x, y]) => {
    const drawComponent = [drawResistor, drawResistor, drawCapacitor, drawLed][pickInteger(0, 3)];
    return drawComponent(x + pickInteger(-1, 1) * GRID, y + pickInteger(-1, 1) * GRID);
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="${WIDTH}" height="${HEIGHT}" fill="${color}"/>
    ${traces.join('')}${components.join('')}
    ${drawChip(pickInteger(4, 8), pickInteger(0, 2) === 0 ? 90 : 0)}
  </svg>`;
}
