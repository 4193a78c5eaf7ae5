import { screen } from '@testing-library/react-native';

import { DEFAULT_BOX_SIZES, EXAMPLE_RATE_CARD } from '@/data/defaults';
import { buildJob, buildSettings, LIFETIME_ENTITLEMENT, TEST_NOW } from '@/test/builders';
import { readStoredTable } from '@/test/support/readStoredTable';
import { leaveField, pressControl, renderApp, typeText } from '@/test/support/renderApp';
import type { StoredData } from '@/test/support/seedRepository';
import type { Settings } from '@/types/settings';

async function openSettings(rowName: RegExp | null, data: StoredData = {}) {
  const app = await renderApp(data);
  await pressControl('Settings');
  if (rowName) await pressControl(rowName);
  return { ...app, readSettings: (): Promise<Settings> => readStoredTable(app, 'settings') };
}

describe('Settings', () => {
  it('shows the free jobs in use', async () => {
    await openSettings(null, { jobs: [buildJob()] });

    expect(screen.getByRole('button', { name: 'Free plan, 1 of 2 jobs used' })).toBeOnTheScreen();
  });

  it('shows the date of the last backup', async () => {
    await openSettings(null, { settings: buildSettings({ lastBackupAt: TEST_NOW }) });

    expect(screen.getByText('Last backup 11 Jan 2027')).toBeOnTheScreen();
  });

  it('shows box volumes in the chosen units', async () => {
    await openSettings(/^Units/);

    await pressControl(/^Imperial/, 'radio');

    expect(screen.getByText('1.4 cu ft · 2.5 cu ft · 3.9 cu ft')).toBeOnTheScreen();
  });
});

describe('company', () => {
  it('saves a change at once', async () => {
    const app = await openSettings(/^Company/);

    await typeText('Company name', ' Harbour Removals ');
    expect(await app.readSettings()).toMatchObject({ companyName: 'Harbour Removals' });
  });

  it('shows the changed name on Settings', async () => {
    await openSettings(/^Company/);

    await typeText('Company name', 'Harbour Removals');
    await pressControl('Done');
    expect(screen.getByRole('button', { name: /^Company/ })).toHaveTextContent(/Harbour Removals/);
  });

  it('flags a malformed e-mail address only after the field is left', async () => {
    await openSettings(/^Company/);

    await typeText('E-mail', 'office@');
    expect(screen.queryByRole('alert')).toBeNull();

    await leaveField('E-mail');
    expect(screen.getByRole('alert')).toHaveTextContent(/name@example.com/);
  });

  it('shows a picked logo with Pro', async () => {
    const app = await openSettings(/^Company/, { entitlement: LIFETIME_ENTITLEMENT });
    app.logoPicker.pickLogo.mockResolvedValue('bG9nbw==');

    await pressControl('Add logo');

    expect(screen.getByLabelText('Your logo')).toHaveProp('source', {
      uri: 'data:image/png;base64,bG9nbw==',
    });
  });

  it('navigates to Upgrade instead of the picker without Pro', async () => {
    const app = await openSettings(/^Company/);

    await pressControl('Add logo');

    expect(screen.getByRole('heading', { name: 'Roomtally Pro' })).toBeOnTheScreen();
    expect(app.logoPicker.pickLogo).not.toHaveBeenCalled();
  });

  it('removes a logo after Pro has lapsed', async () => {
    const app = await openSettings(/^Company/, {
      settings: buildSettings({ logoFileName: 'a.png' }),
    });

    await pressControl('Remove logo');
    await pressControl('Remove logo');

    expect(await app.readSettings()).toMatchObject({ logoFileName: null });
  });
});

describe('quotes', () => {
  it('saves the tax rate on the default card, which stays an example', async () => {
    const app = await openSettings(/^Tax/);

    await typeText('Tax rate', '8.875');

    expect(await readStoredTable(app, 'rateCards')).toEqual([
      { ...EXAMPLE_RATE_CARD, taxPct: 8.875 },
    ]);
  });

  it('saves the contract fields', async () => {
    const app = await openSettings(/^Quotes/);

    await typeText('Tax name', 'GST');
    await pressControl('Fixed price', 'radio');
    await typeText('Deposit', '30');
    await typeText('Terms', 'Balance on delivery');
    await typeText('Footer note', 'Thank you');
    await pressControl('US Letter', 'radio');

    expect(await app.readSettings()).toMatchObject({
      taxName: 'GST',
      priceBasis: 'fixed',
      depositPct: 30,
      terms: 'Balance on delivery',
      footerNote: 'Thank you',
      paperSize: 'letter',
    });
  });

  it('stores an empty deposit field as 0', async () => {
    const app = await openSettings(/^Quotes/, { settings: buildSettings({ depositPct: 30 }) });

    await typeText('Deposit', '');

    expect(await app.readSettings()).toMatchObject({ depositPct: 0 });
  });
});

describe('next quote number', () => {
  async function typeQuoteNumber(text: string) {
    const app = await openSettings(/^Quotes/, { lastQuoteNumber: 56 });
    await pressControl(/^Next quote number/);
    await typeText('Next quote number', text);
    return app;
  }

  it('stores only the confirmed number, not a typo before it', async () => {
    const app = await typeQuoteNumber('12000');
    await pressControl('Done');
    await pressControl('Cancel');

    await typeText('Next quote number', '1200');
    await pressControl('Done');
    await pressControl('Raise number');

    expect(await app.readSettings()).toMatchObject({ nextQuoteNumber: 1200 });
  });

  it('refuses an issued number', async () => {
    const app = await typeQuoteNumber('56');
    expect(screen.getByRole('alert')).toHaveTextContent(/from 57 to/);

    await pressControl('Done');

    expect(await app.readSettings()).toMatchObject({ nextQuoteNumber: 57 });
  });
});

describe('currency', () => {
  it('changes the currency and converts no amount', async () => {
    await openSettings(/^Currency/);

    await typeText('Search currencies', 'sterling');
    await pressControl(/^Pound Sterling/, 'radio');

    expect(screen.getByText('Example rates · £40.00 per m³')).toBeOnTheScreen();
  });

  it('reports when nothing matches', async () => {
    await openSettings(/^Currency/);

    await typeText('Search currencies', 'doubloon');

    expect(screen.getByText('No currency found')).toBeOnTheScreen();
  });
});

describe('box volumes', () => {
  it('saves one size and leaves the others', async () => {
    const app = await openSettings(/^Box volumes/);

    await typeText('Small box', '0.05');

    expect(await readStoredTable(app, 'boxSizes')).toEqual({ ...DEFAULT_BOX_SIZES, small: 0.05 });
  });

  it('resets a field that is being edited', async () => {
    await openSettings(/^Box volumes/);
    await typeText('Small box', '0.05');

    await pressControl('Use standard volumes');

    expect(screen.getByLabelText('Small box')).toHaveDisplayValue('0.04');
  });
});
