import { isBuiltInView } from '@clinic-photos/domain';
import type { BuiltInViewId } from '@clinic-photos/domain';
import * as face from './face';
import { mirrored } from './pen';
import type { Drawing } from './pen';
import * as skin from './skin';
import * as teeth from './teeth';
import * as trunk from './trunk';

const DRAWINGS: Record<BuiltInViewId, Drawing> = {
  'face.front': face.FACE_FRONT,
  'face.oblique-right': face.FACE_OBLIQUE_RIGHT,
  'face.profile-right': face.FACE_PROFILE_RIGHT,
  'face.oblique-left': mirrored(face.FACE_OBLIQUE_RIGHT),
  'face.profile-left': mirrored(face.FACE_PROFILE_RIGHT),
  'expression.rest': face.FACE_FRONT,
  'expression.brows-raised': face.BROWS_RAISED,
  'expression.frown': face.FROWNING,
  'expression.eyes-shut': face.EYES_SHUT,
  'expression.smile': face.FACE_SMILING,
  'expression.pucker': face.PUCKERING,
  'nose.base': face.NOSE_BASE,
  'breast.front': trunk.BREAST_FRONT,
  'breast.oblique-right': trunk.BREAST_OBLIQUE_RIGHT,
  'breast.side-right': trunk.BREAST_SIDE_RIGHT,
  'breast.oblique-left': mirrored(trunk.BREAST_OBLIQUE_RIGHT),
  'breast.side-left': mirrored(trunk.BREAST_SIDE_RIGHT),
  'body.front': trunk.BODY_FRONT,
  'body.oblique-right': trunk.BODY_OBLIQUE_RIGHT,
  'body.side-right': trunk.BODY_SIDE_RIGHT,
  'body.back': trunk.BODY_BACK,
  'body.side-left': mirrored(trunk.BODY_SIDE_RIGHT),
  'body.oblique-left': mirrored(trunk.BODY_OBLIQUE_RIGHT),
  'dental.face-rest': face.FACE_FRONT,
  'dental.face-smile': face.FACE_SMILING,
  'dental.profile-right': face.FACE_PROFILE_RIGHT,
  'dental.front-bite': teeth.FRONT_BITE,
  'dental.buccal-right': teeth.BUCCAL_RIGHT,
  'dental.buccal-left': mirrored(teeth.BUCCAL_RIGHT),
  'dental.occlusal-upper': teeth.OCCLUSAL_UPPER,
  'dental.occlusal-lower': teeth.OCCLUSAL_LOWER,
  'lesion.overview': skin.LESION_OVERVIEW,
  'lesion.mid-range': skin.LESION_MID_RANGE,
  'lesion.close-up': skin.LESION_CLOSE_UP,
  'lesion.dermoscopy': skin.LESION_DERMOSCOPY,
  'wound.locating': skin.WOUND_LOCATING,
  'wound.close-up': skin.WOUND_CLOSE_UP,
};

export function drawingOf(viewId: string): Drawing {
  return isBuiltInView(viewId) ? DRAWINGS[viewId] : skin.CENTRED;
}
