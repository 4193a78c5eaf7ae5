import { screen } from '@testing-library/react-native';

import { buildJob, buildRateCard, buildSettings } from '@/test/builders';
import { readStoredJobs } from '@/test/support/readStoredJobs';
import { leaveField, openJob, pressControl, renderApp, typeText } from '@/test/support/renderApp';

async function openEditor(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ jobs: [buildJob({ distanceKm: 25 })], ...options });
  await openJob();
  await pressControl('Edit job');
  return async () => (await readStoredJobs(app.repository))[0];
}

describe('Job Editor', () => {
  it.each([
    ['Customer name', ' Smith & Sons ', { customerName: 'Smith & Sons' }],
    ['Phone', '07700 900123', { phone: '07700 900123' }],
    ['E-mail', 'lena@example.com', { email: 'lena@example.com' }],
    ['Moving from address', 'Flat 2\nQuay Road', { originAddress: 'Flat 2\nQuay Road' }],
    ['Moving to address', 'Orchard Way', { destAddress: 'Orchard Way' }],
    ['Distance', '12,5', { distanceKm: 12.5 }],
    ['Valid for', '14', { validityDays: 14 }],
    ['Notes for the crew', 'Dog', { crewNotes: 'Dog' }],
  ])('saves %s as it is typed', async (label, text, expected) => {
    const readJob = await openEditor();

    await typeText(label, text);

    expect(await readJob()).toMatchObject(expected);
  });

  it.each([
    ['Decrease Moving from floor', 'button', { originFloor: -1 }],
    ['Moving to lift', 'switch', { destLift: true }],
    ['Packing service', 'switch', { packing: true }],
  ])('saves a press of %s', async (name, role, expected) => {
    const readJob = await openEditor();

    await pressControl(name, role);

    expect(await readJob()).toMatchObject(expected);
  });

  it('stores a distance typed in miles as kilometres', async () => {
    const readJob = await openEditor({ settings: buildSettings({ unitSystem: 'imperial' }) });

    await typeText('Distance', '10');

    expect((await readJob())?.distanceKm).toBeCloseTo(16.09344);
  });

  it('shows the allowed range for an invalid number', async () => {
    await openEditor();

    await typeText('Distance', '12abc');

    expect(screen.getByText('Enter a number from 0 to 40,000')).toBeOnTheScreen();
  });

  it('restores the earlier value, not a valid prefix, after an invalid number', async () => {
    const readJob = await openEditor();

    await typeText('Valid for', '120');
    await typeText('Valid for', '1200');
    await leaveField('Valid for');

    expect(screen.getByLabelText('Valid for')).toHaveDisplayValue('30');
    expect(await readJob()).toMatchObject({ validityDays: 30 });
  });

  it.each([
    ['Customer name', 101, '100'],
    ['Moving to address', 301, '300'],
    ['Notes for the customer', 5001, '5,000'],
  ])('refuses %s of %i characters and names the limit', async (label, length, limit) => {
    const readJob = await openEditor();
    const storedJob = await readJob();

    await typeText(label, 'x'.repeat(length));

    expect(screen.getByText(`Use at most ${limit} characters`)).toBeOnTheScreen();
    expect(await readJob()).toEqual(storedJob);
  });

  it('flags a malformed e-mail address once the field is left', async () => {
    await openEditor();

    await typeText('E-mail', 'lena.example.com');
    await leaveField('E-mail');

    expect(screen.getByText(/looks like name@example.com/)).toBeOnTheScreen();
  });

  it('sets the date that the inline picker already shows', async () => {
    const readJob = await openEditor();

    await pressControl(/^Move date/);
    await pressControl('Set date');

    expect(await readJob()).toMatchObject({ moveDate: '2027-01-11' });
  });

  it('clears the move date', async () => {
    const readJob = await openEditor({ jobs: [buildJob({ moveDate: '2027-03-31' })] });

    await pressControl('Clear move date');

    expect(await readJob()).toMatchObject({ moveDate: null });
  });

  it('chooses among the rate cards', async () => {
    const weekendCard = buildRateCard({ id: 'weekend', name: 'Weekend', isDefault: false });
    const readJob = await openEditor({ rateCards: [buildRateCard(), weekendCard] });

    await pressControl(/^Rate card/);
    await pressControl(/^Weekend/, 'radio');

    expect(await readJob()).toMatchObject({ rateCardId: 'weekend' });
  });
});
