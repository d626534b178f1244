import type { AnnotationItem, EpisodeKind, Phase, Side } from '@clinic-photos/domain';
import { drawFace, type Face } from './drawings/face';
import { drawBack, drawLesion, type LesionStage } from './drawings/lesion';
import type { Drawing, Skin } from './drawings/svg';
import { drawBite } from './drawings/teeth';
import { drawWoundCloseUp, drawWoundOnLeg } from './drawings/wound';

export interface Visit {
  /** Counted from the procedure. */
  day: number;
  phase: Phase;
  /** By view id. */
  views: Record<string, Drawing>;
  note?: string;
}

export interface Course {
  title: string;
  kind?: EpisodeKind;
  shotListId: string;
  bodySite: string;
  side?: Side;
  daysSinceProcedure: number;
  visits: Visit[];
  /** Drawn on the first photo. */
  marks?: AnnotationItem[];
  /** The first and the last photo of one view, filed together. */
  comparison?: { view: string; note: string };
}

export const FAIR: Skin = { base: '#f0c9b0', shade: '#cf9779', mark: '#8f5a3c' };
const OLIVE: Skin = { base: '#d9a980', shade: '#b07a52', mark: '#6f4428' };
const BROWN: Skin = { base: '#a8714d', shade: '#7d4c30', mark: '#452616' };

const UNMARKED = { noseHump: 0, bruising: 0, acne: 0 };
const AUBURN: Face = { ...UNMARKED, seed: 1, skin: FAIR, hair: '#63331f', iris: '#55785f', lips: '#c46f6c' };
const DARK: Face = {
  ...UNMARKED,
  seed: 2,
  skin: OLIVE,
  hair: '#241b19',
  iris: '#57351f',
  lips: '#b0605a',
  noseHump: 0.25,
};

function faceViews(face: Face): Visit['views'] {
  return {
    'face.front': drawFace(face, 'front'),
    'face.oblique-right': drawFace(face, 'oblique', 'right'),
    'face.profile-right': drawFace(face, 'profile', 'right'),
    'face.oblique-left': drawFace(face, 'oblique', 'left'),
    'face.profile-left': drawFace(face, 'profile', 'left'),
  };
}

function woundViews(healed: number): Visit['views'] {
  return { 'wound.locating': drawWoundOnLeg(BROWN, healed), 'wound.close-up': drawWoundCloseUp(BROWN, healed) };
}

function lesionViews(stage: LesionStage): Visit['views'] {
  const distances = ['overview', 'mid-range', 'close-up'] as const;
  return Object.fromEntries(distances.map((distance) => [`lesion.${distance}`, drawLesion(FAIR, stage, distance)]));
}

function biteView(crowding: number, enamel: string, braces: boolean): Visit['views'] {
  return { 'dental.front-bite': drawBite(OLIVE, { crowding, enamel, braces }) };
}

export const RHINOPLASTY: Course = {
  title: 'Rhinoplasty',
  shotListId: 'face',
  bodySite: 'Face',
  daysSinceProcedure: 92,
  visits: [
    { day: -3, phase: 'pre', views: faceViews({ ...AUBURN, noseHump: 1 }) },
    { day: 7, phase: 'post', views: faceViews({ ...AUBURN, noseHump: 0.2, bruising: 1 }) },
    { day: 91, phase: 'followup', views: faceViews(AUBURN) },
  ],
  comparison: { view: 'face.profile-left', note: 'Straight dorsum at three months. The swelling has settled.' },
};

export const ACNE_TREATMENT: Course = {
  title: 'Laser treatment of acne',
  shotListId: 'face',
  bodySite: 'Face',
  daysSinceProcedure: 46,
  visits: [
    { day: 0, phase: 'pre', views: faceViews({ ...DARK, acne: 1 }) },
    { day: 42, phase: 'post', views: faceViews({ ...DARK, acne: 0.1 }) },
  ],
};

export const LEG_ULCER: Course = {
  title: 'Debridement of a leg ulcer',
  shotListId: 'wound',
  bodySite: 'Lower leg',
  side: 'left',
  daysSinceProcedure: 72,
  visits: [
    { day: 0, phase: 'pre', views: woundViews(0) },
    { day: 14, phase: 'post', views: woundViews(0.3) },
    { day: 42, phase: 'followup', views: woundViews(0.65) },
    { day: 70, phase: 'followup', views: woundViews(1) },
  ],
  comparison: { view: 'wound.close-up', note: 'Closed at ten weeks.' },
};

export const PLANNED_RHINOPLASTY: Course = {
  title: 'Septorhinoplasty',
  kind: 'planned',
  shotListId: 'face',
  bodySite: 'Face',
  daysSinceProcedure: 21,
  visits: [
    {
      day: 0,
      phase: 'pre',
      views: faceViews({ ...DARK, seed: 3, noseHump: 1 }),
      note: 'Wishes the hump reduced. A date follows the scan.',
    },
  ],
};

const ulcerAt = (healed: number): Visit['views'] => ({ 'wound.close-up': drawWoundCloseUp(FAIR, healed) });

export const HEALING_ULCER: Course = {
  title: 'Venous ulcer',
  kind: 'monitoring',
  shotListId: 'wound',
  bodySite: 'Ankle',
  side: 'right',
  daysSinceProcedure: 39,
  visits: [
    { day: 0, phase: 'pre', views: ulcerAt(0), note: 'Slough over a third of the bed. Compression started.' },
    { day: 7, phase: 'followup', views: ulcerAt(0.08) },
    { day: 18, phase: 'followup', views: ulcerAt(0.25) },
    { day: 32, phase: 'followup', views: ulcerAt(0.45), note: 'Clean and granulating. Same dressing.' },
  ],
};

export const MOLE_EXCISION: Course = {
  title: 'Excision of a mole',
  shotListId: 'lesion',
  bodySite: 'Upper back',
  side: 'right',
  daysSinceProcedure: 64,
  visits: [
    { day: -7, phase: 'pre', views: lesionViews('mole') },
    { day: 1, phase: 'post', views: lesionViews('sutured') },
    { day: 56, phase: 'followup', views: lesionViews('scar') },
  ],
};

export const BRACES: Course = {
  title: 'Fixed braces',
  shotListId: 'dental',
  bodySite: 'Teeth',
  daysSinceProcedure: 380,
  visits: [
    { day: -14, phase: 'pre', views: biteView(1, '#eadcb4', false) },
    { day: 180, phase: 'intra', views: biteView(0.35, '#eee3c4', true) },
    { day: 365, phase: 'post', views: biteView(0, '#faf6ea', false) },
  ],
};

/** Photographed before and not yet after, so that there is something left to capture. */
export const PLANNED_EXCISION: Course = {
  ...MOLE_EXCISION,
  daysSinceProcedure: 0,
  visits: MOLE_EXCISION.visits.slice(0, 1),
};

export const TRIGGER_POINTS: Course = {
  title: 'Trigger point therapy',
  shotListId: 'body',
  bodySite: 'Upper back',
  daysSinceProcedure: 1,
  visits: [{ day: 0, phase: 'pre', views: { 'body.back': drawBack(OLIVE) } }],
  marks: [
    { type: 'point', x: 0.62, y: 0.25, color: '#FF3B30', text: 'Upper trapezius: dry needling, then stretch' },
    { type: 'point', x: 0.56, y: 0.36, color: '#FF3B30', text: 'Levator scapulae: pressure release, 60 s' },
    { type: 'point', x: 0.65, y: 0.47, color: '#007AFF', text: 'Infraspinatus: massage only' },
    { type: 'label', x: 0.36, y: 0.36, color: '#FFCC00', text: 'Left side is free of pain' },
  ],
};
