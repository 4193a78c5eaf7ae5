import { screen } from '@testing-library/react-native';

import { buildSettings } from '@/test/builders';
import { readStoredTable } from '@/test/support/readStoredTable';
import { leaveField, pressControl, renderApp, typeText } from '@/test/support/renderApp';
import { SETTINGS_LIMITS } from '@/types/limits';
import type { Settings } from '@/types/settings';

const VAN = { id: 'van', name: 'Blue van', grossVolumeM3: 14.5, payloadKg: 1200 };
const PIANO = { id: 'piano', label: 'Piano', unitPrice: 350 };

async function openList(rowName: RegExp, overrides: Partial<Settings> = {}) {
  const settings = buildSettings({ vehicles: [VAN], savedCharges: [PIANO], ...overrides });
  const app = await renderApp({ settings });
  await pressControl('Settings');
  await pressControl(rowName);
  return () => readStoredTable(app, 'settings');
}

describe('vehicles', () => {
  it('adds a vehicle in imperial units that reads back as typed', async () => {
    await openList(/^Vehicles/, { unitSystem: 'imperial' });

    await pressControl('Add vehicle');
    await typeText('Vehicle name', 'Box truck');
    await typeText('Load space', '800');
    await typeText('Payload', '4300');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: /^Box truck/ })).toHaveTextContent(
      /800 cu ft · 4,300 lb/,
    );
  });

  it('adds nothing when a new vehicle is left untouched', async () => {
    const readSettings = await openList(/^Vehicles/);

    await pressControl('Add vehicle');
    await pressControl('Back');

    expect((await readSettings()).vehicles).toEqual([VAN]);
  });

  it('restores a name that was emptied', async () => {
    const readSettings = await openList(/^Vehicles/);
    await pressControl(/^Blue van/);

    await typeText('Vehicle name', 'B');
    await typeText('Vehicle name', '');
    await leaveField('Vehicle name');

    expect((await readSettings()).vehicles).toEqual([VAN]);
  });

  it('deletes a vehicle only after a confirmation', async () => {
    const readSettings = await openList(/^Vehicles/);
    await pressControl(/^Blue van/);

    await pressControl('Delete vehicle');
    expect((await readSettings()).vehicles).toEqual([VAN]);

    await pressControl('Delete vehicle');
    expect(screen.getByText('No vehicles')).toBeOnTheScreen();
  });

  it('refuses a vehicle past the limit', async () => {
    const vehicles = Array.from({ length: SETTINGS_LIMITS.vehicleCount }, (_, index) => ({
      ...VAN,
      id: `van-${index}`,
    }));
    await openList(/^Vehicles/, { vehicles });

    await pressControl('Add vehicle');

    expect(screen.getByText(/up to 30 vehicles/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Vehicle name')).toBeNull();
  });
});

describe('saved charges', () => {
  it('adds a charge', async () => {
    const readSettings = await openList(/^Saved charges/);

    await pressControl('Add saved charge');
    await typeText('Charge name', 'Safe');
    await typeText('Price each', '120,50');

    expect((await readSettings()).savedCharges).toMatchObject([
      PIANO,
      { label: 'Safe', unitPrice: 120.5 },
    ]);
  });

  it('shows an edited price in the list', async () => {
    await openList(/^Saved charges/);
    await pressControl(/^Piano/);

    await typeText('Price each', '400');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /^Piano/ })).toHaveTextContent(/€400.00/);
  });

  it('deletes a charge only after a confirmation', async () => {
    const readSettings = await openList(/^Saved charges/);
    await pressControl(/^Piano/);

    await pressControl('Delete charge');
    expect((await readSettings()).savedCharges).toEqual([PIANO]);

    await pressControl('Delete charge');
    expect((await readSettings()).savedCharges).toEqual([]);
  });

  it('refuses a charge past the limit', async () => {
    const savedCharges = Array.from({ length: SETTINGS_LIMITS.savedChargeCount }, (_, index) => ({
      ...PIANO,
      id: `charge-${index}`,
    }));
    await openList(/^Saved charges/, { savedCharges });

    await pressControl('Add saved charge');

    expect(screen.getByText(/up to 100 saved charges/)).toBeOnTheScreen();
  });
});
