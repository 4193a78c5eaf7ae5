import { screen } from '@testing-library/react-native';

import { openJob, pressControl } from './renderApp';

/** Opens the first job from Jobs, presses Quote, and waits for the PDF. */
export async function openQuote() {
  await openJob();
  await pressControl('Quote');
  await screen.findByLabelText('PDF pages');
}
