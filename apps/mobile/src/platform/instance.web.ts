import { askForLock, hearFromLastTab, holdLock, sendToNextTab } from './web/tab-lock';
import type { ClaimInstance, HandOver, OnHandOver, TakeOver } from './instance';

export const claimInstance: ClaimInstance = holdLock;
export const takeOver: TakeOver = askForLock;
export const handOver: HandOver = sendToNextTab;
export const onHandOver: OnHandOver = hearFromLastTab;
