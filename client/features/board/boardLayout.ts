import { spacing } from '@/constants/tokens';

export interface Size {
  width: number;
  height: number;
}

export interface ScreenScale {
  scale: number;
  /** A phone scrolls through the doctors; a larger screen fits or pages them. */
  isPhone: boolean;
}

export interface TileLayout extends Size {
  scale: number;
  /** The next tokens go below the called one instead of beside it. */
  isStacked: boolean;
  /** Too low for three legible lines of next tokens, so the second and third share one. */
  isCompact: boolean;
}

const REFERENCE_SCREEN: Size = { width: 1920, height: 1080 };
const REFERENCE_TILE: Size = { width: 450, height: 280 };
/** Keeps the smallest text of the frame at 12 px. */
const MIN_SCREEN_SCALE = 0.4;
/** Below the 540 px that a 1080p TV reports at a pixel ratio of 2, less a browser's toolbar. */
const MAX_PHONE_SIDE = 450;
/** Relative to the screen's scale. Space beyond it goes to the tokens, not to the labels. */
const MAX_TILE_SCALE = 1.9;
const MAX_STACKED_ASPECT_RATIO = 1.15;
/** At tile scale 1. */
const MAX_COMPACT_HEIGHT = 300;
const PHONE_TILE: Size = { width: 290, height: 210 };
/** Browsers round a measured length, possibly up, and a row that is any wider would wrap. */
const ROUNDING_MARGIN = 0.5;

export function getScreenScale({ width, height }: Size): ScreenScale {
  const [shortSide, longSide] = [Math.min(width, height), Math.max(width, height)];
  const scale = Math.min(longSide / REFERENCE_SCREEN.width, shortSide / REFERENCE_SCREEN.height);
  return { scale: Math.max(scale, MIN_SCREEN_SCALE), isPhone: shortSide <= MAX_PHONE_SIDE };
}

export function getTileGap({ scale }: ScreenScale): number {
  return Math.max(spacing.sm, spacing.md * scale);
}

/** Chooses the grid of `tileCount` tiles in `area` with the largest text and the fewest empty cells. */
export function computeTileLayout(tileCount: number, area: Size, screen: ScreenScale): TileLayout {
  const gap = getTileGap(screen);
  const divideLength = (length: number, count: number): number =>
    Math.floor((length - ROUNDING_MARGIN - gap * (count - 1)) / count);
  const maxColumnCount = screen.isPhone ? Math.floor(area.width / PHONE_TILE.width) : tileCount;

  const grids = Array.from({ length: Math.max(1, maxColumnCount) }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(tileCount / columnCount);
    const width = divideLength(area.width, columnCount);
    const height = Math.max(
      divideLength(area.height, rowCount),
      screen.isPhone ? PHONE_TILE.height : 0,
    );
    const scale = Math.min(
      width / REFERENCE_TILE.width,
      height / REFERENCE_TILE.height,
      screen.scale * MAX_TILE_SCALE,
    );
    const visibleShare = Math.min(1, area.height / (height * rowCount));
    return {
      width,
      height,
      scale,
      score: (scale * visibleShare * tileCount) / (columnCount * rowCount),
    };
  });
  const { width, height, scale } = grids.reduce((best, grid) =>
    grid.score > best.score ? grid : best,
  );
  return {
    width,
    height,
    scale,
    isStacked: width / height < MAX_STACKED_ASPECT_RATIO,
    isCompact: height / scale < MAX_COMPACT_HEIGHT,
  };
}
