import { useEffect, useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { captureJobStrings } from '../../strings/capture';
import { Card } from '../../ui/Card';
import { sizes } from '../../ui/theme';

/** Full width and scrollable, so that the text of a tall screenshot stays readable. */
export function ImagePreview({ uri }: { uri: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState<number>();

  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);

  if (aspectRatio === undefined) return null;
  return (
    <Card isPadded={false} style={styles.card}>
      <ScrollView nestedScrollEnabled tabIndex={0} style={styles.scrollView}>
        <Image
          accessible
          aria-label={captureJobStrings.imagePreview}
          source={{ uri }}
          style={[styles.image, { aspectRatio }]}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  scrollView: { maxHeight: 2 * sizes.multilineField },
  image: { width: '100%' },
});
