import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/theme.ts';

export function toPhotoUri(photoBase64: string): string {
  return `data:image/jpeg;base64,${photoBase64}`;
}

/** Takes the screen's free height, for the viewfinder and for the photo that it took. */
export function PhotoFrame({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.frame}>{children}</View>;
}

export function PhotoPreview({ photoBase64 }: { photoBase64: string }): ReactNode {
  return (
    <PhotoFrame>
      <Image source={{ uri: toPhotoUri(photoBase64) }} style={StyleSheet.absoluteFill} />
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 220,
    borderRadius: RADIUS.surface,
    backgroundColor: 'black',
    overflow: 'hidden',
  },
});
