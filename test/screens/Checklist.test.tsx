import { screen } from '@testing-library/react-native';

import { buildItem, buildJob, buildRoom } from '@/test/builders';
import { openJob, pressControl, renderApp, typeText } from '@/test/support/renderApp';
import type { Job } from '@/types/job';
import type { Room } from '@/types/room';

const SOFA = buildItem({ id: 'sofa', name: 'Sofa' });
const CHAIRS = buildItem({ id: 'chairs', name: 'Chair', qty: 4 });

async function openChecklist(room: Partial<Room>, details: Partial<Job> = {}) {
  const job = buildJob({ rooms: [buildRoom(room)], ...details });
  const app = await renderApp({ jobs: [job] });
  await openJob();
  await pressControl('Checklist');
  return { ...app, job };
}

function queryCheckbox(name: string) {
  return screen.queryByRole('checkbox', { name });
}

describe('ticking', () => {
  it('counts boxes, and excludes switched-off items', async () => {
    await openChecklist({ items: [SOFA, { ...CHAIRS, included: false }], boxesLarge: 2 });

    expect(screen.getByText('0/3 loaded')).toBeOnTheScreen();
  });

  it('removes a tick on the second press', async () => {
    await openChecklist({ items: [CHAIRS] });

    await pressControl('Chair, 3 of 4', 'checkbox');
    await pressControl('Chair, 3 of 4', 'checkbox');

    expect(queryCheckbox('Chair, 3 of 4')).not.toBeChecked();
  });

  it('signals a tick and its removal with a haptic each', async () => {
    const { haptics } = await openChecklist({ items: [CHAIRS] });

    await pressControl('Chair, 3 of 4', 'checkbox');
    await pressControl('Chair, 3 of 4', 'checkbox');

    expect(haptics.signalSelection).toHaveBeenCalledTimes(2);
  });

  it('ticks the rest of a row, then clears it', async () => {
    await openChecklist({ items: [SOFA, CHAIRS] }, { ticks: { chairs: [[2, 0]] } });

    await pressControl('Chair, all 4', 'checkbox');
    expect(screen.getByText('4/5 loaded')).toBeOnTheScreen();
    await pressControl('Chair, all 4', 'checkbox');
    expect(screen.getByText('0/5 loaded')).toBeOnTheScreen();
  });

  it('counts a large quantity without tick boxes, and stops at the quantity', async () => {
    await openChecklist({ items: [SOFA], boxesSmall: 19 });

    for (const step of ['load 10', 'load 10', 'unload 1'])
      await pressControl(`Small boxes, ${step}`);

    expect(screen.getByText('18 of 19')).toBeOnTheScreen();
    expect(queryCheckbox('Small boxes, 1 of 19')).toBeNull();
  });

  it('shows the progress of each room', async () => {
    const rooms = [buildRoom({ items: [SOFA] }), buildRoom({ name: 'Hall', items: [CHAIRS] })];
    await openChecklist({}, { rooms });

    await pressControl('Chair, 1 of 4', 'checkbox');

    expect(screen.getByText('0/1')).toBeOnTheScreen();
    expect(screen.getByText('1/4')).toBeOnTheScreen();
  });

  it('renders one row for a tick in a 300-row room', async () => {
    const items = Array.from({ length: 300 }, (_, index) => buildItem({ name: `Item ${index}` }));
    await openChecklist({ items });
    // A render gives a row's host element a new props object.
    const getRowProps = () => screen.getAllByRole('checkbox').map((row) => row.props);
    const propsBeforeTick = new Set(getRowProps());

    await pressControl('Item 3', 'checkbox');

    expect(propsBeforeTick.size).toBeLessThan(40);
    expect(getRowProps().filter((props) => !propsBeforeTick.has(props))).toHaveLength(1);
  });

  it('keeps a tick on screen when the save fails', async () => {
    const { repository } = await openChecklist({ items: [SOFA, CHAIRS] });
    repository.shouldFailWrites = true;

    await pressControl('Sofa', 'checkbox');

    expect(queryCheckbox('Sofa')).toBeChecked();
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });

  it('holds the wake lock until the screen closes', async () => {
    const { wakeLock } = await openChecklist({ items: [SOFA] });
    const releaseLock = wakeLock.acquire.mock.results[0]?.value;
    expect(releaseLock).not.toHaveBeenCalled();

    await pressControl('Back');

    expect(releaseLock).toHaveBeenCalledTimes(1);
  });
});

describe('filter and search', () => {
  it('hides the rows that were loaded before the filter was applied', async () => {
    await openChecklist({ items: [SOFA, CHAIRS] }, { ticks: { sofa: [[0, 0]] } });

    await pressControl('Still to load 4', 'radio');

    expect(queryCheckbox('Sofa')).toBeNull();
  });

  it('keeps a newly loaded row listed until it is hidden', async () => {
    await openChecklist({ items: [SOFA, CHAIRS] });
    await pressControl(/^Still to load/, 'radio');

    await pressControl('Sofa', 'checkbox');
    expect(queryCheckbox('Sofa')).toBeChecked();
    await pressControl('Hide 1 loaded row');
    expect(queryCheckbox('Sofa')).toBeNull();
  });

  it('navigates from a search with no match back to every row', async () => {
    await openChecklist({ items: [SOFA] });
    await pressControl('Search');

    await typeText('Search the checklist', 'piano');
    expect(screen.getByText('No match')).toBeOnTheScreen();
    await pressControl('Show everything');
    expect(queryCheckbox('Sofa')).toBeOnTheScreen();
  });
});

describe('reset', () => {
  it.each([
    ['Reset', '0/5 loaded'],
    ['Cancel', '1/5 loaded'],
  ])('needs a confirmation, and %s leaves %s', async (buttonName, expectedProgress) => {
    await openChecklist({ items: [SOFA, CHAIRS] }, { ticks: { sofa: [[0, 0]] } });
    await pressControl('More');
    await pressControl('Reset checklist');

    await pressControl(buttonName);

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });
});

describe('completion', () => {
  it('offers to mark the job done after the last tick', async () => {
    const { repository, job } = await openChecklist({ items: [SOFA] });

    await pressControl('Sofa', 'checkbox');
    await pressControl('Mark job done');

    expect(await repository.readJob(job.id)).toMatchObject({ value: { status: 'done' } });
  });

  it('allows removing a mistaken last tick', async () => {
    await openChecklist({ items: [SOFA] }, { ticks: { sofa: [[0, 0]] } });

    await pressControl('Review the list');
    await pressControl('Sofa', 'checkbox');

    expect(screen.getByText('0/1 loaded')).toBeOnTheScreen();
  });

  it('does not treat a job without pieces as complete', async () => {
    await openChecklist({});

    expect(screen.getByText('Nothing to load yet')).toBeOnTheScreen();
  });
});

describe('information for the crew', () => {
  it('shows the handling flags and the note of an item', async () => {
    await openChecklist({ items: [{ ...SOFA, handling: ['heavy'], note: 'Legs unscrew' }] });

    expect(queryCheckbox('Sofa')).toHaveTextContent(/Heavy.*Legs unscrew/);
  });

  it('shows the addresses with their access', async () => {
    await openChecklist({ items: [SOFA] }, { originAddress: '14 Quay Road', originFloor: 2 });

    await pressControl(/^Addresses and notes/);

    expect(screen.getByText('14 Quay Road')).toBeOnTheScreen();
    expect(screen.getByText('Floor 2, no lift')).toBeOnTheScreen();
  });

  it('opens the crew sheet', async () => {
    const { files } = await openChecklist({ items: [SOFA] }, { crewNotes: 'Gate code 4711' });

    await pressControl('More');
    await pressControl(/^Crew sheet/);

    expect(files.getLastRenderedHtml()).toContain('Gate code 4711');
  });
});
