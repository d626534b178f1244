// A page has no say in how its window is previewed.
export function PrivacyCover(): null {
  return null;
}
