import { across, curves, ellipse, paired, placed, UPRIGHT_SHEET } from './pen';
import type { Drawing } from './pen';

const LESION = curves('0,-30 17,-31 27,-17 35,-2 28,16 16,29 -3,28 -21,30 -31,13 -30,-6 -20,-23 0,-30');
const WOUND = curves('-58,6 -55,-22 -34,-42 -6,-44 16,-33 42,-34 60,-14 57,14 40,30 22,44 -8,42 -26,33 -48,28 -58,6');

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
  detail:
    placed(LESION, { y: 200, scaleX: 0.18 }) +
    paired(curves('7,146 26,142 52,146', '50,326 28,352 8,380')) +
    across('0,116 9,115 16,110') +
    ellipse(0, 292, 2.6, 4),
  landmarks: target(22),
};

/** A forearm from the elbow to the fingertips. */
export const LESION_MID_RANGE: Drawing = {
  ...UPRIGHT_SHEET,
  outline: curves(
    '-37,390 -36,356 -39,322 -41,286 -34,240 -25,200 -22,174 -30,156 -44,140 -55,120 -62,106 -56,101 -46,111 -37,122 -30,120',
    '-30,120 -31,98 -35,70 -36,50 -30,44 -24,50 -20,72 -16,94',
    '-16,94 -15,64 -13,40 -7,34 -1,40 0,66 1,93',
    '1,93 5,68 9,47 15,42 20,49 18,72 16,97',
    '16,97 22,82 28,67 34,64 37,71 33,90 30,112 29,144 22,174 25,200 34,240 41,286 40,324 36,356 37,390',
  ),
  detail:
    placed(LESION, { y: 240, scaleX: 0.3 }) +
    curves('-15,174 0,177 15,174', '-22,346 -2,351 20,347', '-24,120 -10,136 -5,162', '-12,112 6,118 24,114'),
  landmarks: placed(target(20), { y: 40 }),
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
  detail: placed(WOUND, { y: 190, scaleX: 1.02, scaleY: 0.96, degrees: 5 }) + ruler(100, 268),
  landmarks: 'M0,104L0,258M-122,190L122,190',
};

/** For a view that a clinic has named itself. */
export const CENTRED: Drawing = { ...UPRIGHT_SHEET, outline: CORNERS, detail: '', landmarks: target(18) };
