const OUT_OF_VIEW_MS = 2000;

/**
 * Returns a test that passes a reading when the one before it was the same, and then not again while the code stays
 * in view. Code 39 has no check digit, so one blurred frame can read as another patient's number.
 */
export function createSteadyReading(): (text: string, now: number) => boolean {
  let previous: { text: string; at: number } | undefined;
  let reported: string | undefined;
  return (text, now) => {
    if (previous && now - previous.at > OUT_OF_VIEW_MS) previous = reported = undefined;
    const isNew = text === previous?.text && text !== reported;
    previous = { text, at: now };
    if (isNew) reported = text;
    return isNew;
  };
}
