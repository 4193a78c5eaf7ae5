import { screen } from '@testing-library/react-native';

import { buildJob, buildRateCard, buildSettings, LIFETIME_ENTITLEMENT } from '@/test/builders';
import { readStoredTable } from '@/test/support/readStoredTable';
import {
  leaveField,
  pressControl,
  pressButtonTwice,
  renderApp,
  typeText,
} from '@/test/support/renderApp';
import type { StoredData } from '@/test/support/seedRepository';

const STANDARD = buildRateCard();
const WEEKEND = buildRateCard({ id: 'weekend', name: 'Weekend', isDefault: false, pricePerM3: 45 });
const PRO_DATA = { rateCards: [STANDARD, WEEKEND], entitlement: LIFETIME_ENTITLEMENT };

async function openRateCards(data: StoredData = {}) {
  const app = await renderApp(data);
  await pressControl('Settings');
  await pressControl(/^Rate cards/);
  return () => readStoredTable(app, 'rateCards');
}

describe('editor', () => {
  it('updates the example price as a rate changes', async () => {
    await openRateCards({ rateCards: [STANDARD] });
    await pressControl(/^Standard/);

    await typeText('Price per m³', '35');
    await typeText('Tax rate', '20');

    expect(screen.getByRole('status', { name: '20.0 m³ example, €840.00' })).toBeOnTheScreen();
  });

  it('prices 1,000 cu ft at 4.50 as 4,500.00', async () => {
    await openRateCards({
      rateCards: [STANDARD],
      settings: buildSettings({ unitSystem: 'imperial' }),
    });
    await pressControl(/^Standard/);

    await typeText('Price per cu ft', '4.50');

    expect(screen.getByLabelText('Moving, 1,000 cu ft × €4.50, €4,500.00')).toBeOnTheScreen();
  });

  it('changes no stored rate when a card is viewed in other units', async () => {
    const readCards = await openRateCards({ rateCards: [STANDARD] });
    await pressControl('Back');
    await pressControl(/^Units/);
    await pressControl(/^Imperial/, 'radio');

    await pressControl(/^Rate cards/);
    await pressControl(/^Standard/);
    await leaveField('Price per cu ft');

    expect(screen.getByLabelText('Price per cu ft')).toHaveDisplayValue('0.8495');
    expect(await readCards()).toEqual([STANDARD]);
  });

  it('keeps the stored rate when the text is not a number', async () => {
    const readCards = await openRateCards({ rateCards: [STANDARD] });
    await pressControl(/^Standard/);

    await typeText('Price per m³', '12');
    await typeText('Price per m³', '12abc');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a number from 0/);
    expect(await readCards()).toEqual([STANDARD]);
  });

  it.each([
    ['a rate is edited', false, () => typeText('Minimum charge', '300')],
    ['the rates are confirmed', false, () => pressControl('Keep these rates')],
    ['only the name is edited', true, () => typeText('Card name', 'Local')],
  ])('after %s, isExample is %s', async (_action, isExample, editCard) => {
    const readCards = await openRateCards();
    await pressControl('Example rates');

    await editCard();

    expect(await readCards()).toMatchObject([{ isExample }]);
  });
});

describe('with Pro', () => {
  it('adds a card and opens its editor', async () => {
    const readCards = await openRateCards(PRO_DATA);

    await pressControl('Add rate card');
    await typeText('Card name', 'Office');

    expect((await readCards()).map(({ name }) => name)).toEqual(['Standard', 'Weekend', 'Office']);
  });

  it('adds one card for a double tap', async () => {
    const readCards = await openRateCards(PRO_DATA);

    await pressButtonTwice('Add rate card');

    expect(await readCards()).toHaveLength(3);
  });

  it('duplicates a card and opens the copy', async () => {
    await openRateCards(PRO_DATA);

    await pressControl('More for Weekend');
    await pressControl(/^Duplicate/);

    expect(screen.getByLabelText('Card name')).toHaveDisplayValue('Weekend copy');
  });

  it('changes the default card', async () => {
    const readCards = await openRateCards(PRO_DATA);

    await pressControl('More for Weekend');
    await pressControl(/^Make default/);

    expect(await readCards()).toMatchObject([{ isDefault: false }, { isDefault: true }]);
  });

  it('names the number of affected jobs before it deletes a card', async () => {
    const jobs = ['weekend', 'weekend', 'standard'].map((rateCardId) => buildJob({ rateCardId }));
    const readCards = await openRateCards({ ...PRO_DATA, jobs });

    await pressControl('More for Weekend');
    await pressControl(/^Delete/);
    expect(screen.getByText(/^2 jobs use this card and will move to “Standard”/)).toBeOnTheScreen();

    await pressControl('Delete rate card');
    expect(await readCards()).toMatchObject([{ id: 'standard' }]);
  });

  it('offers no Delete for the default card', async () => {
    await openRateCards(PRO_DATA);

    await pressControl('More for Standard');

    expect(screen.getByRole('button', { name: /^Duplicate/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });
});

describe('without Pro', () => {
  it('navigates to Upgrade instead of adding a card', async () => {
    const readCards = await openRateCards({ rateCards: [STANDARD] });

    await pressControl('Add rate card');

    expect(screen.getByRole('heading', { name: 'Roomtally Pro' })).toBeOnTheScreen();
    expect(await readCards()).toEqual([STANDARD]);
  });

  it('shows an extra card read-only after a lapse', async () => {
    await openRateCards({
      ...PRO_DATA,
      entitlement: {
        ...LIFETIME_ENTITLEMENT,
        product: 'monthly',
        expiresAt: '2026-12-01T00:00:00.000Z',
      },
    });

    await pressControl(/^Weekend/);

    expect(screen.getByLabelText('Price per m³')).toHaveProp('editable', false);
  });
});
