import { screen } from '@testing-library/react-native';

import { buildJob } from '@/test/builders';
import { openJob, pressControl, renderApp, typeText } from '@/test/support/renderApp';
import { expectRoomTotal, renderRoom } from '@/test/support/renderRoom';

it('check 3: without a depth sensor, Add room offers only Manual, with a note', async () => {
  await renderApp({ jobs: [buildJob()], scanner: { hasSensor: false } });
  await openJob();

  await pressControl('Add room');

  expect(screen.getByRole('button', { name: 'Manual' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Scan/ })).toBeNull();
  expect(screen.getByText(/Scanning needs the depth/)).toBeOnTheScreen();
});

it('check 5: an item of 200 × 60 × 220 cm with quantity 2 shows 5.28 m³', async () => {
  await renderRoom();
  await pressControl('Add items');
  await pressControl('Custom item');
  await typeText('Item name', 'Wardrobe');
  await typeText('Length', '200');
  await typeText('Width', '60');
  await typeText('Height', '220');
  await pressControl('Increase Quantity');
  await pressControl('Add item');

  await pressControl('Done');

  expect(screen.getByRole('button', { name: /^Wardrobe/ })).toHaveTextContent(/5\.28 m³/);
  expectRoomTotal('5.28 m³');
});
