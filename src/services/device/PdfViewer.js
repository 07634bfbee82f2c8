import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { colors } from '../../theme/tokens';

/** Shows the downloaded PDF at the local `uri`. */
export function PdfViewer({ uri, onError }) {
  return <Pdf source={{ uri }} trustAllCerts={false} style={styles.viewer} onError={onError} />;
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: colors.fill } });
