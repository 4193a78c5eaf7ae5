import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PdfViewer } from '@/lib/pdf/PdfViewer';
import type { AppFile } from '@/types/files';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const FILE: AppFile = { uri: 'file:///cache/Quote.pdf', name: 'Quote.pdf', kind: 'pdf' };
const HTML = '<html><head></head><body>Quote</body></html>';

function renderViewer(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<PdfViewer file={FILE} html={HTML} paperSize="letter" />);
  return screen.getByLabelText(FILE.name);
}

it('loads the PDF file on iOS', () => {
  const { source, onShouldStartLoadWithRequest } = renderViewer('ios').props;

  expect(source).toEqual({ uri: FILE.uri });
  expect(onShouldStartLoadWithRequest({ url: FILE.uri })).toBe(true);
});

it('loads the HTML at page width on Android', () => {
  expect(renderViewer('android').props.source.html).toMatch(/content="width=816".*<body>Quote/);
});

it.each(['ios', 'android'] as const)('blocks scripts and navigation on %s', (platform) => {
  const { javaScriptEnabled, onShouldStartLoadWithRequest } = renderViewer(platform).props;

  expect(javaScriptEnabled).toBe(false);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

it('remounts the web view when the document changes under the same URI', () => {
  const firstWebView = renderViewer('ios');

  screen.rerender(<PdfViewer file={FILE} html="signed" paperSize="letter" />);

  expect(screen.getByLabelText(FILE.name) === firstWebView).toBe(false);
});
