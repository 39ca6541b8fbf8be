import { createPicture, Skia, SkiaPictureView } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { drawWithPen, type DrawingProps } from './pen';

/** A still picture drawn with Skia. */
export function Drawing({ width, height, draw, style, testID }: DrawingProps) {
  const picture = useMemo(
    () => createPicture((canvas) => drawWithPen(Skia, canvas, draw), { width, height }),
    [draw, width, height],
  );
  return <SkiaPictureView testID={testID} picture={picture} style={[{ width, height }, style]} />;
}
