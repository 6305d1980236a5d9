import createQrCode from 'qrcode-generator';

const AUTOMATIC_VERSION = 0;
const ERROR_CORRECTION_LEVEL = 'M';
/** The blank border that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

/** @returns {{ viewBox: string, path: string }} SVG attributes, one unit to a module. */
export function createQrShape(text) {
  const qrCode = createQrCode(AUTOMATIC_VERSION, ERROR_CORRECTION_LEVEL);
  qrCode.addData(text);
  qrCode.make();

  const indexes = [...Array(qrCode.getModuleCount()).keys()];
  const rectangles = indexes.flatMap((row) => {
    const modules = indexes.map((column) => (qrCode.isDark(row, column) ? '1' : '0')).join('');
    return [...modules.matchAll(/1+/g)].map(
      ({ 0: { length }, index }) => `M${index} ${row}h${length}v1h-${length}z`,
    );
  });
  const size = indexes.length + 2 * QUIET_ZONE;
  return { viewBox: `${-QUIET_ZONE} ${-QUIET_ZONE} ${size} ${size}`, path: rectangles.join('') };
}
