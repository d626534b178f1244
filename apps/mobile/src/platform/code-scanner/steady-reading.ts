const OUT_OF_VIEW_MS = 2000;

/**
 * Returns a function that takes each reading, and gives the codes in view whenever those have changed and are steady.
 * Code 39 has no check digit, so one blurred frame can read as another patient's number: a code counts only when it
 * is read again. iOS reports every code of a frame in turn, so two codes show as two texts that alternate.
 */
export function createSteadyReading(): (text: string, now: number) => string[] | null {
  let recent: { text: string; at: number }[] = [];
  let reported = '';
  return (text, now) => {
    recent = recent.filter(({ at }) => now - at <= OUT_OF_VIEW_MS);
    if (recent.length === 0) reported = '';
    const earlier = recent.map((reading) => reading.text);
    recent.push({ text, at: now });
    if (!earlier.includes(text)) return null;

    const between = earlier.slice(earlier.lastIndexOf(text) + 1);
    const others = between.filter((other) => earlier.indexOf(other) !== earlier.lastIndexOf(other));
    // What was read once in between may be a second code, which its next reading will show.
    if (between.length > 0 && others.length === 0) return null;
    const inView = [...new Set([text, ...others])].sort();
    if (JSON.stringify(inView) === reported) return null;
    reported = JSON.stringify(inView);
    return inView;
  };
}
