import { create } from 'qrcode';

/** The margin that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE = 4;

/** Scanners need dark modules on a light ground, whatever the theme. */
export const QR_COLORS = { dark: '#000000', light: '#FFFFFF' };

/** The QR code of `text` as SVG attributes, one unit per module. */
export function createQrSymbol(text: string): { viewBox: string; path: string } {
  const { size, data } = create(text).modules;
  const sideLength = size + 2 * QUIET_ZONE;
  return {
    viewBox: `${-QUIET_ZONE} ${-QUIET_ZONE} ${sideLength} ${sideLength}`,
    path: Array.from(data, (isDark, index) =>
      isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
    ).join(''),
  };
}
