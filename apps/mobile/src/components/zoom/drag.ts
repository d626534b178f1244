import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { fractionAt, shifted } from './geometry';
import type { Point, ZoomLayout, ZoomPose } from './geometry';

/** Positions are fractions of the picture, which lie outside 0–1 beside it. */
export interface Drag {
  move(to: Point): void;
  /** It is not completed where a second finger or the system took over. */
  end(completed: boolean): void;
}

export interface Dragging {
  /** How far a finger moves before it is no tap. */
  slop: number;
  /** Null leaves the drag to pan the picture. */
  start(from: Point): Drag | null;
}

/** Follows one finger. It outlives the renders that the drag itself causes. */
export class DragTracker {
  private from: Point = { x: 0, y: 0 };
  private drag: Drag | null = null;

  gesture({ slop, start }: Dragging, pose: SharedValue<ZoomPose>, layout: ZoomLayout): PanGesture {
    const begin = (at: Point): void => void (this.from = fractionAt(at, pose.get(), layout));
    const take = (): void => void (this.drag = start(this.from));
    const follow = (event: Point & { changeX: number; changeY: number; numberOfPointers: number }): void => {
      if (event.numberOfPointers > 1) finish(null, false);
      else if (this.drag) this.drag.move(fractionAt(event, pose.get(), layout));
      else pose.set(shifted({ x: event.changeX, y: event.changeY }, pose.get(), layout));
    };
    const finish = (last: Point | null, completed: boolean): void => {
      if (last && completed) this.drag?.move(fractionAt(last, pose.get(), layout));
      this.drag?.end(completed);
      this.drag = null;
    };
    // Not one chain, whose callbacks the compiler would turn into worklets, which cannot reach `this`.
    const pan = Gesture.Pan().withTestId('picture-drag').runOnJS(true).maxPointers(1).minDistance(slop);
    return pan.onBegin(begin).onStart(take).onChange(follow).onFinalize(finish);
  }
}
