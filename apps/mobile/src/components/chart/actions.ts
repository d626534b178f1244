import type { SheetAction } from '@/components/ActionSheet';
import type { IconName } from '@/components/Icon';

/** One entry of an action bar or a menu. */
export interface Action extends SheetAction {
  icon: IconName;
}

/** Lets a list be written as `[allowed && action, …]`. */
export function offered(actions: readonly (Action | false | undefined)[]): Action[] {
  return actions.filter((action) => !!action);
}
