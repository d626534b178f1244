import { across, curves, ellipse, paired, placed, UPRIGHT_SHEET } from './pen';
import type { Drawing } from './pen';

// Every head has its crown, eyes and chin at the same heights, so the camera stays put while the patient turns.
const EYE_LINE = 'M-128,180L128,180';
const MIDLINE = 'M0,44L0,384';

const EYE = curves('-16,1 -8,-5 2,-6.5 11,-4 17,0', '-16,1 -7,3.5 3,5 11,3.5 17,0') + ellipse(0, -0.7, 5.4);

const HEAD_AND_NECK =
  across('0,62 36,69 64,90 79,124 80,160 77,190', '0,299 20,295 44,277 65,249 74,216 77,190') +
  paired(curves('79,174 85,166 92,171 92,190 86,210 80,221 74,219', '51,270 50,300 56,326 84,345 122,358 150,370'));

const OPEN_EYES = paired(placed(EYE, { x: 34, y: 180 }));
const BROW = curves('15,164 30,159 46,157 60,165');

const NOSE_AND_HAIRLINE =
  paired(curves('10,186 9,200 12,212', '14,213 19,221 17,228 12,229', '16,358 44,351 78,354')) +
  across('0,231 6,229 11,226', '0,112 30,112 54,124 67,148 75,176', '0,366 8,364 13,359');

const UPPER_FACE = OPEN_EYES + paired(BROW) + NOSE_AND_HAIRLINE;

const RESTING_LIPS = across('0,247 7,244.5 17,248 28,254', '0,255.5 9,254 19,255 28,254', '0,266 12,264 22,259 28,254');

const SMILE =
  across(
    '0,243 8,241 22,243 37,243',
    '0,248 18,247 37,243',
    '0,264 17,261 30,252 37,243',
    '0,272 18,268 31,257 37,243',
  ) +
  across('0,258 16,256 30,249') +
  'M0,248L0,258' +
  paired('M9,248L9,257M17,247L17,256M24,246L24,253' + curves('24,220 37,231 43,246'));

export const FACE_FRONT: Drawing = {
  ...UPRIGHT_SHEET,
  outline: HEAD_AND_NECK,
  detail: UPPER_FACE + RESTING_LIPS,
  landmarks: MIDLINE + EYE_LINE,
  sides: { y: 270, rightAt: -122 },
};

export const FACE_SMILING: Drawing = { ...FACE_FRONT, detail: UPPER_FACE + SMILE };

const expressing = (detail: string): Drawing => ({ ...FACE_FRONT, detail: NOSE_AND_HAIRLINE + detail });
const KNITTED_BROWS = paired(curves('10,170 28,164 45,159 60,163', '4,152 5,161 4,170'));

export const BROWS_RAISED = expressing(
  OPEN_EYES + paired(placed(BROW, { y: -12 })) + across('0,124 24,123 46,128', '0,134 24,133 46,137') + RESTING_LIPS,
);
export const FROWNING = expressing(OPEN_EYES + KNITTED_BROWS + RESTING_LIPS);
export const EYES_SHUT = expressing(
  paired(curves('18,181 34,184 51,180') + 'M56,176L66,171M57,181L68,181M56,186L66,191') + KNITTED_BROWS + RESTING_LIPS,
);
export const PUCKERING = expressing(OPEN_EYES + paired(BROW) + ellipse(0, 255, 15, 13) + ellipse(0, 255, 4, 3));

/** The patient's right cheek shows, so they look to the right of the picture. */
export const FACE_OBLIQUE_RIGHT: Drawing = {
  ...UPRIGHT_SHEET,
  outline: curves(
    '-62,246 -80,208 -95,166 -92,118 -64,78 -10,62 40,72 69,102 78,138 79,162 75,179 79,198 78,218 69,246 63,270 59,288 44,299 18,294 -16,276 -40,254 -50,222',
    '-55,184 -60,170 -70,167 -76,178 -73,198 -64,216 -55,224 -50,220',
    '-62,246 -60,282 -68,314 -102,340 -150,364',
    '28,298 27,318 38,338 78,354 122,374',
  ),
  detail:
    placed(EYE, { x: 8, y: 180, scaleX: -0.95, scaleY: 1 }) +
    placed(EYE, { x: 62, y: 180, scaleX: 0.6, scaleY: 0.95 }) +
    curves(
      '30,164 14,159 -3,157 -18,165',
      '53,163 64,158 76,160',
      '47,170 50,184 61,200 75,215 73,224 58,230',
      '37,213 31,221 35,228 41,229',
      '43,226 49,225 56,230',
      '19,254 34,249 47,244.5 53,247 58,245 63,253',
      '19,254 35,255 51,255.5 63,253',
      '19,254 32,262 48,266 58,262 63,253',
      '66,116 36,110 2,114 -24,134 -36,162 -47,190',
      '-60,182 -66,177 -68,188 -61,206',
      '6,360 -28,350 -72,351',
      '10,362 20,366 28,360 62,357',
    ),
  landmarks: EYE_LINE + curves('36,66 48,130 50,180 54,240 48,299'),
};

export const FACE_PROFILE_RIGHT: Drawing = {
  ...UPRIGHT_SHEET,
  outline: curves(
    '-92,376 -68,330 -56,284 -62,242 -88,208 -105,164 -98,112 -62,74 -6,62 46,72 77,100 88,134 92,160 89,176 95,192 107,210 111,219 106,226 96,230 95,238 99,247 97,252 91,254',
    '91,254 96,258 95,264 88,271 88,281 88,291 78,299 56,299 36,302 27,314 27,334 33,354 50,384',
    '-7,184 -12,171 -23,167 -33,175 -33,193 -25,210 -16,223 -9,222 -6,213',
  ),
  detail: curves(
    '58,181 67,175 76,175',
    '58,181 67,184 74,185',
    '75,175 76,180 74,185',
    '52,165 66,158 85,161',
    '90,212 83,218 84,226 90,228',
    '92,224 97,222 102,224',
    '91,254 83,254 75,256',
    '98,246 87,250 75,256',
    '94,264 84,262 75,256',
    '-5,230 2,258 24,278 56,296',
    '-13,183 -21,175 -27,183 -23,198 -16,207 -10,201 -12,194',
    '81,110 56,112 36,132 26,158 8,176 3,196',
  ),
  // The Frankfort line runs from the top of the ear canal to the lower rim of the orbit.
  landmarks: 'M-132,193L132,193M89,120L89,326',
};

export const NOSE_BASE: Drawing = {
  ...UPRIGHT_SHEET,
  outline:
    across('0,128 15,133 28,151 42,176 55,199 56,217 44,227 31,226') +
    paired(curves('12,176 20,177 32,191 39,207 33,216 20,214 11,201 9,186 12,176')) +
    across('0,372 40,364 78,334 108,282 124,220 121,164 100,118 56,97 0,92'),
  detail:
    across(
      '0,229 9,226 16,221',
      '0,267 13,262 34,270 62,288',
      '0,289 18,286 40,289 62,288',
      '0,310 24,307 46,299 62,288',
    ) +
    paired(
      curves(
        '26,131 50,122 78,125 98,138',
        '44,156 62,146 80,147 96,156',
        '44,156 68,157 96,156',
        '8,234 10,248 13,262',
        '62,216 76,244 82,274',
      ),
    ),
  landmarks: 'M0,70L0,384M-110,228L110,228',
  sides: { y: 340, rightAt: -122 },
};
