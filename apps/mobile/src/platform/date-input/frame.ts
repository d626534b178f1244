/** The same box as a text field's. */
export function frameClasses(invalid: boolean | undefined): string {
  return `min-h-[50px] rounded-card border bg-surface px-3.5 ${invalid ? 'border-danger' : 'border-outline'}`;
}
