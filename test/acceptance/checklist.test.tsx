import { screen } from '@testing-library/react-native';

import { buildItem, buildJob, buildRoom } from '@/test/builders';
import { openJob, pressControl, renderApp } from '@/test/support/renderApp';

it('check 10: 4 ticks of 6 units show 4/6 loaded, also after a restart', async () => {
  const items = ['Sofa', 'Armchair', 'Lamp'].map((name) => buildItem({ name, qty: 2 }));
  const app = await renderApp({ jobs: [buildJob({ rooms: [buildRoom({ items })] })] });
  await openJob();
  await pressControl('Checklist');

  for (const unit of ['Sofa, 1 of 2', 'Sofa, 2 of 2', 'Armchair, 2 of 2', 'Lamp, 1 of 2']) {
    await pressControl(unit, 'checkbox');
  }
  expect(screen.getByText('4/6 loaded')).toBeOnTheScreen();

  await app.restartApp();
  await openJob();
  await pressControl('Checklist');

  expect(screen.getByText('4/6 loaded')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Armchair, 2 of 2' })).toBeChecked();
});
