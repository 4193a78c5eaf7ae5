import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { addScreenLayout, getPageWidthPx } from '@/lib/pdf/pageLayout';
import type { PdfViewerProps } from '@/types/files';

/** Lays the HTML out at page width and scales it to fit, as Android's WebView does. */
export function BrowserPdfViewer({ file, html, paperSize }: PdfViewerProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const pageWidthPx = getPageWidthPx(paperSize);

  return (
    <View style={styles.container} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout !== null && layout.width > 0 && (
        <iframe
          title={file.name}
          srcDoc={addScreenLayout(html, paperSize)}
          sandbox="allow-same-origin"
          style={{
            position: 'absolute',
            width: pageWidthPx,
            height: (layout.height * pageWidthPx) / layout.width,
            border: 0,
            transform: `scale(${layout.width / pageWidthPx})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
