import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useServices } from '@/src/providers/ServicesContext';

interface StoredPhotoProps extends Pick<
  ImageProps,
  'allowDownscaling' | 'contentFit' | 'style' | 'onError' | 'onLoad'
> {
  /** A file name in the photo directory. */
  path: string;
}

/** A photo from the photo directory. The control that holds it supplies the accessible name. */
export function StoredPhoto({ path, ...imageProps }: StoredPhotoProps): ReactNode {
  const { files } = useServices();
  return (
    <Image
      {...imageProps}
      aria-hidden
      source={{ uri: files.photos.getUri(path) }}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      recyclingKey={path}
    />
  );
}
