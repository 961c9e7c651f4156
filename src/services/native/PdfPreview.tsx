import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type PdfComponent from 'react-native-pdf';
import { SPACING } from '../../theme/metrics';
import type { PdfPreviewProps } from '../types';
import { convertPathToUri, encodePath } from './paths';

const FIT_WIDTH_POLICY = 0;

// react-native-pdf percent-decodes the URI in JavaScript, and again natively on iOS.
function buildSourceUri(path: string): string {
  return convertPathToUri(Platform.OS === 'ios' ? encodePath(path) : path);
}

/** Loads the file once per `path`. To show a rewritten file, remount the component. */
export function PdfPreview({
  path,
  onLoad,
  onError,
}: PdfPreviewProps): ReactNode {
  // Required on first use: Metro evaluates a default import at launch, and this
  // one initializes react-native-blob-util.
  const Pdf: typeof PdfComponent = require('react-native-pdf').default;

  return (
    <Pdf
      source={{ uri: buildSourceUri(path) }}
      fitPolicy={FIT_WIDTH_POLICY}
      spacing={SPACING.md}
      // The default indicator is an unstyled download percentage.
      renderActivityIndicator={() => <></>}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onError={() => onError()}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
