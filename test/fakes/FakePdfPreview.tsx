import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PdfPreviewProps } from '../../src/services/types';

/** Reports one page for every `path`. */
export function FakePdfPreview({
  path,
  onLoad,
}: PdfPreviewProps): ReactElement {
  const reportLoad = useEffectEvent(() => onLoad(1));
  useEffect(() => reportLoad(), [path]);
  return <View testID="pdf-preview" />;
}
