import { USUAL_STROKE_WIDTH } from '@clinic-photos/domain';
import type { AnnotationItem } from '@clinic-photos/domain';

export type Tool = AnnotationItem['type'];

export const TOOLS: readonly { value: Tool; label: string; hint?: string }[] = [
  { value: 'point', label: 'Point', hint: 'Tap to place a treatment point. Drag it to move it.' },
  { value: 'stroke', label: 'Pen' },
  { value: 'label', label: 'Label', hint: 'Tap the exact spot, then type the label.' },
];

export const COLORS = {
  Blue: '#007AFF',
  Red: '#FF3B30',
  Green: '#34C759',
  Yellow: '#FFCC00',
  Orange: '#FF9500',
  Purple: '#AF52DE',
  Black: '#000000',
  White: '#FFFFFF',
};

/** Of the photo's long edge. */
export const WIDTHS = { Fine: 0.003, Medium: USUAL_STROKE_WIDTH, Thick: 0.012, Broad: 0.022 };
