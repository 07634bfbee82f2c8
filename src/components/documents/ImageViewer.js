import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors } from '../../theme/tokens';
import { Touchable } from '../common/Touchable';

const ZOOM_FACTOR = 2.5;

/** Fits the image to the screen. A tap enlarges it, and scrolling then pans it. */
export function ImageViewer({ uri, name, onError }) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM_FACTOR : 1;

  return (
    <ScrollView onLayout={(event) => setFrame(event.nativeEvent.layout)} style={styles.viewer}>
      <ScrollView horizontal>
        <Touchable
          aria-label={t(isZoomed ? 'documents.zoomOut' : 'documents.zoomIn', { name })}
          onPress={() => setIsZoomed(!isZoomed)}
        >
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            onError={onError}
            style={{ width: frame.width * scale, height: frame.height * scale }}
          />
        </Touchable>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: colors.text } });
