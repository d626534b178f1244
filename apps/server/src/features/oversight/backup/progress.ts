/** Starts a stage of a long task, and gives the function to call as each of its items is done. */
export type Progress = (stage: string, total?: number) => () => void;
