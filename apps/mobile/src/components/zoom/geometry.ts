import type { Size } from '@/hooks/useLayoutSize';

const MAX_SCALE = 8;

export interface Point {
  x: number;
  y: number;
}

/** The shift is in fractions of the picture's box, so pictures of any size that share it move alike. */
export interface ZoomPose extends Point {
  scale: number;
}

export const AT_REST: ZoomPose = { scale: 1, x: 0, y: 0 };

/** The room for a picture, and the box that it takes there at rest. */
export interface ZoomLayout {
  frame: Size;
  box: Size;
}

export function fitInside(frame: Size, aspectRatio: number): Size {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function within(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export const isOnPicture = ({ x, y }: Point): boolean => x >= 0 && x <= 1 && y >= 0 && y <= 1;
export const insidePicture = ({ x, y }: Point): Point => ({ x: within(x, 0, 1), y: within(y, 0, 1) });

/** Keeps the picture's edges from coming inside the frame. */
export function confined({ scale, x, y }: ZoomPose, { frame, box }: ZoomLayout): ZoomPose {
  'worklet';
  const slackX = Math.max(0, scale - frame.width / box.width) / 2;
  const slackY = Math.max(0, scale - frame.height / box.height) / 2;
  return { scale, x: within(x, -slackX, slackX), y: within(y, -slackY, slackY) };
}

/** A point of the frame as fractions of the picture, which lie outside 0–1 beside it. */
export function fractionAt(point: Point, pose: ZoomPose, layout: ZoomLayout): Point {
  'worklet';
  const { frame, box } = layout;
  const { scale, x, y } = confined(pose, layout);
  return {
    x: ((point.x - frame.width / 2) / box.width - x) / scale + 0.5,
    y: ((point.y - frame.height / 2) / box.height - y) / scale + 0.5,
  };
}

/** The part of the picture that is in sight, in its fractions. */
export function windowOf(pose: ZoomPose, layout: ZoomLayout): Point & Size {
  const from = insidePicture(fractionAt({ x: 0, y: 0 }, pose, layout));
  const to = insidePicture(fractionAt({ x: layout.frame.width, y: layout.frame.height }, pose, layout));
  return { ...from, width: to.x - from.x, height: to.y - from.y };
}

export function limitedScale(scale: number): number {
  'worklet';
  return within(scale, 1, MAX_SCALE);
}

/** Scales by `factor`, keeping still whatever lies under `focus`. */
export function scaledAround(focus: Point, factor: number, pose: ZoomPose, layout: ZoomLayout): ZoomPose {
  'worklet';
  const from = confined(pose, layout);
  const scale = limitedScale(from.scale * factor);
  const held = fractionAt(focus, from, layout);
  const growth = scale - from.scale;
  return confined({ scale, x: from.x - (held.x - 0.5) * growth, y: from.y - (held.y - 0.5) * growth }, layout);
}

export function shifted(by: Point, pose: ZoomPose, layout: ZoomLayout): ZoomPose {
  'worklet';
  const { scale, x, y } = confined(pose, layout);
  return confined({ scale, x: x + by.x / layout.box.width, y: y + by.y / layout.box.height }, layout);
}
