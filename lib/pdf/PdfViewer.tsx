import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PdfViewerProps } from '@/types/files';

import { addScreenLayout } from './pageLayout';

/** WebView opens a URL outside this list in another app, without asking the navigation handler. */
const ALL_ORIGINS = ['*'];

/** Shows the PDF file on iOS. Android's WebView cannot, so there it shows the same HTML. */
export function PdfViewer({ file, html, paperSize }: PdfViewerProps): ReactElement {
  const isIos = Platform.OS === 'ios';

  return (
    <WebView
      // A new render keeps its URI, and WebView does not reload an unchanged URI.
      key={html}
      accessibilityLabel={file.name}
      source={isIos ? { uri: file.uri } : { html: addScreenLayout(html, paperSize) }}
      originWhitelist={ALL_ORIGINS}
      // iOS asks about the initial load too. Android asks only about later navigation.
      onShouldStartLoadWithRequest={({ url }) => isIos && url.startsWith('file:')}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
