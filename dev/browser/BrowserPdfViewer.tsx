import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { PAGE_SIZES } from '@/data/paper';
import type { PdfViewerProps } from '@/types/files';

const CSS_PIXELS_PER_POINT = 96 / 72;

/** Lays the HTML out at page width and scales it to fit, as Android's WebView does. */
export function BrowserPdfViewer({ file, html, paperSize }: PdfViewerProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const pageWidthPx = Math.ceil(PAGE_SIZES[paperSize].widthPt * CSS_PIXELS_PER_POINT);

  return (
    <View style={styles.container} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout !== null && layout.width > 0 && (
        <iframe
          title={file.name}
          srcDoc={html}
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
