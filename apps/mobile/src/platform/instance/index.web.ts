import { askForLock, holdLock } from '../web/tab-lock';
import type { ClaimInstance, TakeOver } from './types';

export const claimInstance: ClaimInstance = holdLock;
export const takeOver: TakeOver = askForLock;
