import { loadPart } from './load-part';

/** Where the build puts the libraries that are served as they are published, being too large or odd for Metro. */
export const vendorUrl = (name: string): string => `/vendor/${name}`;

export function importVendor<Library>(name: string): Promise<Library> {
  const url = vendorUrl(name);
  return loadPart(() => import(/* @metro-ignore */ url) as Promise<Library>);
}
