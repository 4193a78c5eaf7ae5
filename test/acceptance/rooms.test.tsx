import { screen } from '@testing-library/react-native';

import { buildJob } from '@/test/builders';
import { openJob, press, renderApp, typeText } from '@/test/support/renderApp';
import { expectRoomTotal, renderRoom } from '@/test/support/renderRoom';

it('check 3: without a depth sensor, Add room offers only Manual, with a note', async () => {
  await renderApp({ jobs: [buildJob()], scanner: { hasSensor: false } });
  await openJob();

  await press('Add room');

  expect(screen.getByRole('button', { name: 'Manual' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Scan/ })).toBeNull();
  expect(screen.getByText(/Scanning needs the depth/)).toBeOnTheScreen();
});

it('check 5: an item of 200 × 60 × 220 cm with quantity 2 shows 5.28 m³', async () => {
  await renderRoom();
  await press('Add items');
  await press('Custom item');
  await typeText('Item name', 'Wardrobe');
  await typeText('Length', '200');
  await typeText('Width', '60');
  await typeText('Height', '220');
  await press('Increase Quantity');
  await press('Add item');

  await press('Done');

  expect(screen.getByRole('button', { name: /^Wardrobe/ })).toHaveTextContent(/5\.28 m³/);
  expectRoomTotal('5.28 m³');
});
