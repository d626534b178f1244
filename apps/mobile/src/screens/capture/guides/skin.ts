import { across, curves, ellipse, paired, placed, UPRIGHT_SHEET } from './pen';
import type { Drawing } from './pen';

const LESION = curves('0,-30 17,-31 27,-17 35,-2 28,16 16,29 -3,28 -21,30 -31,13 -30,-6 -20,-23 0,-30');
const WOUND = curves('-72,4 -52,-24 -16,-36 20,-30 54,-26 74,-2 54,24 20,32 -14,38 -50,28 -72,4');

/** Sights on the middle of the sheet, which leave the lesion itself clear. */
function target(radius: number): string {
  const arm = `M${radius},0L${radius + 22},0`;
  return ellipse(0, 200, radius) + [0, 90, 180, 270].map((degrees) => placed(arm, { y: 200, degrees })).join('');
}

function ruler(halfLength: number, top: number): string {
  const ticks = Array.from({ length: halfLength / 5 - 1 }, (_, index) => {
    const x = -halfLength + 10 * (index + 1);
    return `M${x},${top}L${x},${top + (x % 50 === 0 ? 15 : 7)}`;
  });
  return `M${-halfLength},${top}L${halfLength},${top}L${halfLength},${top + 28}L${-halfLength},${top + 28}Z${ticks.join('')}`;
}

const CORNERS = paired('M96,84L122,84L122,110M96,336L122,336L122,310');

export const LESION_OVERVIEW: Drawing = {
  ...UPRIGHT_SHEET,
  outline:
    across(
      '0,44 19,51 27,72 24,96 16,110 18,124 40,135 66,144 79,166 87,216 98,268 108,322 110,352 101,356 92,324 75,270 65,226 58,190',
    ) + paired(curves('58,190 53,232 49,270 57,312 64,350 62,384')),
  detail: placed(LESION, { y: 200, scaleX: 0.18 }),
  landmarks: target(22),
};

/** A forearm between the elbow and the hand. */
export const LESION_MID_RANGE: Drawing = {
  ...UPRIGHT_SHEET,
  outline: curves(
    '-50,390 -52,340 -57,290 -52,230 -38,170 -31,136 -40,112 -58,92 -72,66 -66,58 -52,70 -36,82 -35,50 -34,16',
    '50,390 49,344 55,296 50,232 36,170 30,136 38,100 40,60 39,24',
  ),
  detail:
    placed(LESION, { y: 200, scaleX: 0.36 }) +
    curves('-22,136 0,139 21,136', '-30,340 -4,346 26,341', '-15,54 -15,14', '4,52 4,12', '22,56 22,16'),
  landmarks: target(26),
};

export const LESION_CLOSE_UP: Drawing = {
  ...UPRIGHT_SHEET,
  outline: CORNERS + placed(LESION, { y: 200, scaleX: 1.25 }),
  detail: ruler(70, 296),
  landmarks: target(66),
};

export const LESION_DERMOSCOPY: Drawing = {
  ...UPRIGHT_SHEET,
  outline: ellipse(0, 200, 132),
  detail: placed(LESION, { y: 200, scaleX: 1.9 }) + ruler(50, 280),
  landmarks: 'M-132,200L-84,200M84,200L132,200M0,68L0,122',
};

/** A lower leg from the knee to the toes. */
export const WOUND_LOCATING: Drawing = {
  ...UPRIGHT_SHEET,
  outline: curves(
    '-40,20 -34,64 -43,110 -46,152 -35,210 -22,270 -22,312 -32,346 -24,366 8,366 44,364 84,368 110,364 110,353 80,342 44,320 23,294 22,250 30,180 37,120 46,84 48,54 52,20',
  ),
  detail:
    placed(WOUND, { x: -3, y: 200, scaleX: 0.19, degrees: 80 }) + curves('34,54 26,70 32,88', '-6,312 -5,324 6,326'),
  landmarks: target(46),
};

export const WOUND_CLOSE_UP: Drawing = {
  ...UPRIGHT_SHEET,
  outline: CORNERS + placed(WOUND, { y: 190, scaleX: 1.2 }),
  detail: placed(WOUND, { y: 190, scaleX: 0.95, scaleY: 0.8 }) + ruler(100, 268),
  landmarks: 'M0,104L0,258M-122,190L122,190',
};

/** For a view that a clinic has named itself. */
export const CENTRED: Drawing = { ...UPRIGHT_SHEET, outline: CORNERS, detail: '', landmarks: target(18) };
