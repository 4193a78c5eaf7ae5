import { screen } from '@testing-library/react-native';

import { buildJob } from '@/test/builders';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { createCameraPermission, startScan } from '@/test/support/scanFlow';

it('check 4: lists a scanned toilet switched off, and excludes it from the total', async () => {
  await renderApp({ jobs: [buildJob()] });
  await startScan();

  await pressControl('Finish');

  expect(screen.getByRole('switch', { name: 'Moving Toilet' })).not.toBeChecked();
  expect(screen.getByLabelText('Room total 5.51 m³')).toBeOnTheScreen();

  // The toilet is 68 × 40 × 78 cm, or 0.21 m³.
  await pressControl('Moving Toilet', 'switch');

  expect(screen.getByLabelText('Room total 5.72 m³')).toBeOnTheScreen();
});

it('check 11: offers a settings link and Manual when camera permission is denied', async () => {
  const cameraPermission = createCameraPermission('undetermined', 'denied');
  const app = await renderApp({ jobs: [buildJob()], services: { cameraPermission } });

  await startScan();
  await pressControl('Open settings');

  expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
  expect(app.links.openAppSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Manual' })).toBeOnTheScreen();
});
