import { act, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { buildItem, buildJob, buildRoom } from '@/test/builders';
import { openJob, pressControl, renderApp } from '@/test/support/renderApp';

/** Leaves Room Editor on top of Job Detail, after the job's volume has dropped from 2 m³ to 1. */
async function switchOffItem() {
  const room = buildRoom({ items: [buildItem({ name: 'Piano' }), buildItem()] });
  await renderApp({ jobs: [buildJob({ rooms: [room] })] });
  await openJob();
  await pressControl(/^Living room/);
  await pressControl('Moving Piano', 'switch');
}

function getJobDetailVolume() {
  return screen.getByLabelText(/^Volume /, { includeHiddenElements: true });
}

describe('a covered screen', () => {
  it('does not render on an edit', async () => {
    await switchOffItem();

    expect(getJobDetailVolume()).toHaveProp('aria-label', 'Volume 2.0 m³');
  });

  it('is current when it has the focus again', async () => {
    await switchOffItem();

    await pressControl('Back');

    expect(getJobDetailVolume()).toHaveProp('aria-label', 'Volume 1.0 m³');
  });

  it('is current as soon as the back gesture reveals it', async () => {
    await switchOffItem();

    await act(async () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-2)!.props.onWillAppear());

    expect(getJobDetailVolume()).toHaveProp('aria-label', 'Volume 1.0 m³');
  });
});
