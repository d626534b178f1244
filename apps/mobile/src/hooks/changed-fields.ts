/** The fields that differ from when the form opened, so that a colleague's edit of another field survives. */
export function changedFields<Values extends object>(opened: Values, saved: Values): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const field of Object.keys(saved) as (keyof Values)[]) {
    if (saved[field] !== opened[field]) changed[field] = saved[field];
  }
  return changed;
}
