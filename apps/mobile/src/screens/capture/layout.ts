import { useWindowDimensions } from 'react-native';

/** Classes for one tree in every layout, so that turning the device does not restart the camera. */
export interface CaptureLayout {
  controls: string;
  preview: string;
  tallStrip: boolean;
  /** A phone on its side has no row to spare for the sites that are due, which the site's sheet lists too. */
  cramped: boolean;
}

const UPRIGHT = { controls: 'w-full max-w-readable self-center px-4', preview: 'flex-1' };
const SIDEWAYS = { controls: 'w-[376px] self-end px-4', preview: 'absolute inset-y-0 left-0 right-[376px]' };
const TABLET_FROM = 600;

export function useCaptureLayout(): CaptureLayout {
  const { width, height } = useWindowDimensions();
  const isLarge = Math.min(width, height) >= TABLET_FROM;
  return width > height && width >= TABLET_FROM
    ? { ...SIDEWAYS, tallStrip: isLarge, cramped: !isLarge }
    : { ...UPRIGHT, tallStrip: false, cramped: false };
}
