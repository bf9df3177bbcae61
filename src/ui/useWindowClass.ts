import { useWindowDimensions } from 'react-native';

export interface WindowClass {
  readonly isLandscape: boolean;
  readonly isTablet: boolean;
  /** A small phone, or any phone in landscape: controls give up their captions to the disc. */
  readonly isShort: boolean;
  readonly isNarrow: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= 600,
    isShort: height < 680,
    isNarrow: width < 360,
  };
}
