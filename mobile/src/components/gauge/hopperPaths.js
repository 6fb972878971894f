export const WIDTH = 110;
export const HEIGHT = 150;

const FULL_Y = 7;
const EMPTY_Y = 149;

export const OUTLINE_PATH =
  "M10 2H100Q108 2 108 10V92Q108 97 104.5 100.5L71 132V143Q71 148 66 148H44Q39 148 39 143V132" +
  "L5.5 100.5Q2 97 2 92V10Q2 2 10 2Z";

function getLevelY(percent) {
  "worklet";
  return EMPTY_Y - ((EMPTY_Y - FULL_Y) * percent) / 100;
}

export const TICKS_PATH = [
  `M97 ${getLevelY(75)}H107`,
  `M97 ${getLevelY(50)}H107`,
  `M80 ${getLevelY(25)}H90`,
].join("");

/** The area above the pellets. Its lower edge is their slightly uneven surface. */
export function createEmptyAreaPath(percent) {
  "worklet";
  const y = getLevelY(percent);
  return `M0 0H${WIDTH}V${y}C80 ${y + 4} 40 ${y - 5} 0 ${y + 1}Z`;
}

/** Short strokes on a grid, each offset and rotated by a deterministic function of its index. */
function createPelletsPath(gridOffset) {
  const columnCount = 8;
  const rowCount = 11;
  const cellSize = 14;
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const x = (index % columnCount) * cellSize + gridOffset + 2 * Math.sin(index * 5);
    const y = Math.floor(index / columnCount) * cellSize + gridOffset + 2 * Math.cos(index * 7);
    const angle = index * 2.1 + gridOffset;
    const halfWidth = 2.4 * Math.cos(angle);
    const halfHeight = 2.4 * Math.sin(angle);
    const coordinates = [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
    return `M${coordinates.map((coordinate) => coordinate.toFixed(1)).join(" ")}`;
  }).join("");
}

export const SHADOW_PELLETS_PATH = createPelletsPath(3);
export const HIGHLIGHT_PELLETS_PATH = createPelletsPath(10);
