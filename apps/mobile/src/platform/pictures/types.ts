import type * as Pictures from '@clinic-photos/domain/pictures';

/** The readers of pictures' headers, which only an import needs. */
export type LoadPictures = () => Promise<typeof Pictures>;
