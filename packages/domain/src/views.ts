import type { Side } from './fields';
import type { ShotList, ShotView } from './records/shot-list';

/** What the built-in lists and a clinic's own have in common. */
export type ViewList = Pick<ShotList, 'id' | 'name' | 'views'>;

/** Left and right are always the patient's: a left profile shows the patient's left cheek. Ids are stored on photos. */
const VIEWS = {
  'face.front': ['Front', 'Eyes to the lens, head level, lips closed'],
  'face.oblique-right': ['Right oblique', 'Right cheek to the lens, nose tip on the far cheek'],
  'face.profile-right': ['Right profile', 'Right ear to the lens, Frankfort line level'],
  'face.oblique-left': ['Left oblique', 'Left cheek to the lens, nose tip on the far cheek'],
  'face.profile-left': ['Left profile', 'Left ear to the lens, Frankfort line level'],
  'expression.rest': ['At rest', 'Eyes to the lens, the whole face relaxed'],
  'expression.brows-raised': ['Brows raised', 'Eyebrows as high as they go'],
  'expression.frown': ['Frown', 'Eyebrows drawn down and together'],
  'expression.eyes-shut': ['Eyes shut tight', 'Both eyes squeezed shut'],
  'expression.smile': ['Full smile', 'The widest smile, showing the teeth'],
  'expression.pucker': ['Pucker', 'Lips pushed forward, as to whistle'],
  'nose.base': ['Base', 'Head back, nose tip between the eyebrows'],
  'breast.front': ['Front', 'Arms at the sides, from the neck to the navel'],
  'breast.oblique-right': ['Right oblique', 'Turned 45°, right shoulder to the lens'],
  'breast.side-right': ['Right side', 'Right side to the lens, hands behind the back'],
  'breast.oblique-left': ['Left oblique', 'Turned 45°, left shoulder to the lens'],
  'breast.side-left': ['Left side', 'Left side to the lens, hands behind the back'],
  'body.front': ['Front', 'Feet apart, arms clear of the waist'],
  'body.oblique-right': ['Right oblique', 'Turned 45°, right hip to the lens'],
  'body.side-right': ['Right side', 'Right side to the lens, arms forward'],
  'body.back': ['Back', 'Back to the lens, arms clear of the waist'],
  'body.side-left': ['Left side', 'Left side to the lens, arms forward'],
  'body.oblique-left': ['Left oblique', 'Turned 45°, left hip to the lens'],
  'dental.face-rest': ['Face at rest', 'Eyes to the lens, lips relaxed'],
  'dental.face-smile': ['Smiling', 'A full, natural smile, head level'],
  'dental.profile-right': ['Right profile', 'Teeth together, lips relaxed, head level'],
  'dental.front-bite': ['Front bite', 'Retractors in, teeth together, midline centred'],
  'dental.buccal-right': ['Right buccal', 'Teeth together, right canine to first molar'],
  'dental.buccal-left': ['Left buccal', 'Teeth together, left canine to first molar'],
  'dental.occlusal-upper': ['Upper occlusal', 'The whole upper arch, incisors at the top'],
  'dental.occlusal-lower': ['Lower occlusal', 'The whole lower arch, incisors at the bottom'],
  'lesion.overview': ['Overview', 'The whole body region, lesion in the ring'],
  'lesion.mid-range': ['Mid-range', 'The lesion with its nearest joint or landmark'],
  'lesion.close-up': ['Close-up', 'Square to the skin, with a scale beside it'],
  'lesion.dermoscopy': ['Dermoscopy', 'Optional: through the dermatoscope, centred'],
  'wound.locating': ['Locating shot', 'The whole body part, wound in the ring'],
  'wound.close-up': ['Close-up with ruler', 'Square to the wound, ruler flat below it'],
} as const;

export type BuiltInViewId = keyof typeof VIEWS;

const VIEW_IDS = new Set(Object.keys(VIEWS));

export const isBuiltInView = (viewId: string): viewId is BuiltInViewId => VIEW_IDS.has(viewId);

/** A set is complete without these. */
export const isOptionalView = (viewId: string): boolean => viewId === 'lesion.dermoscopy';

/** The side of the patient that a view shows by its nature, where it has one. */
export function sideOfView(viewId: string): Side | null {
  if (!isBuiltInView(viewId)) return null;
  if (viewId.endsWith('-left')) return 'left';
  return viewId.endsWith('-right') ? 'right' : null;
}

function listOf(id: string, name: string, groups: readonly string[] = [id]): ViewList {
  const views = Object.entries(VIEWS)
    .filter(([viewId]) => groups.some((group) => viewId.startsWith(`${group}.`)))
    .map(([viewId, [name, instruction]]) => ({ id: viewId, name, instruction }));
  return { id, name, views };
}

export const BUILT_IN_SHOT_LISTS: readonly ViewList[] = [
  listOf('face', 'Face'),
  listOf('nose', 'Nose', ['face', 'nose']),
  listOf('expression', 'Expressions'),
  listOf('breast', 'Breast'),
  listOf('body', 'Body'),
  listOf('dental', 'Dental'),
  listOf('lesion', 'Skin lesion'),
  listOf('wound', 'Wound'),
];

/** What a numbered lesion gets unless a doctor chooses a list: its overview is the photo that its pin is on. */
export const LESION_CLOSE_UP: ViewList = {
  id: 'close-up',
  name: 'Close-up',
  views: listOf('lesion', '').views.filter(({ id }) => id === 'lesion.close-up'),
};

export function findShotList(listId: string, clinicLists: readonly ViewList[] = []): ViewList | undefined {
  return [...BUILT_IN_SHOT_LISTS, LESION_CLOSE_UP, ...clinicLists].find(({ id }) => id === listId);
}

export function findView(viewId: string, clinicLists: readonly ViewList[] = []): ShotView | undefined {
  return [...BUILT_IN_SHOT_LISTS, ...clinicLists].flatMap(({ views }) => views).find(({ id }) => id === viewId);
}

const NAMED_VIEW_PREFIX = 'named:';

/** A view that a clinic names itself. Equal names get one id, so their photos pair across lists and devices. */
export function namedViewId(name: string): string {
  return NAMED_VIEW_PREFIX + name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** A view that no list knows, such as one that another program sent, is called by its id. */
export function viewName(viewId: string, clinicLists: readonly ViewList[] = []): string {
  return findView(viewId, clinicLists)?.name ?? viewId.replace(NAMED_VIEW_PREFIX, '');
}
