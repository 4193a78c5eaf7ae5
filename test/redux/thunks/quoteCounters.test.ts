import { updateSettings } from '@/redux/slices/tables';
import { selectToast } from '@/redux/slices/toast';
import { reserveQuoteNumber } from '@/redux/thunks/quoteCounters';
import { buildSettings } from '@/test/builders';
import { launchStore } from '@/test/support/launchStore';
import { RANGES } from '@/types/limits';

describe('reserveQuoteNumber', () => {
  it('gives concurrent callers different numbers', async () => {
    const { store } = await launchStore();

    const calls = [store.dispatch(reserveQuoteNumber()), store.dispatch(reserveQuoteNumber())];

    expect(await Promise.all(calls)).toEqual([1, 2]);
  });

  it('continues from a number that the owner raised', async () => {
    const { store } = await launchStore({ settings: buildSettings({ nextQuoteNumber: 500 }) });

    expect(await store.dispatch(reserveQuoteNumber())).toBe(500);
  });

  it('repeats no number after the setting is lowered', async () => {
    const { store } = await launchStore();
    await store.dispatch(reserveQuoteNumber());

    store.dispatch(updateSettings({ nextQuoteNumber: 1 }));

    expect(await store.dispatch(reserveQuoteNumber())).toBe(2);
  });

  it('gives no number that is not stored', async () => {
    const { store, repository } = await launchStore();
    repository.shouldFailWrites = true;

    expect(await store.dispatch(reserveQuoteNumber())).toBeNull();
    expect(selectToast(store.getState())?.message).toBe('Could not save, try again');
  });

  it('refuses to raise the counter past its range', async () => {
    const settings = buildSettings({ nextQuoteNumber: RANGES.quoteNumber.max });
    const { store } = await launchStore({ settings });

    expect(await store.dispatch(reserveQuoteNumber())).toBeNull();
    expect(selectToast(store.getState())?.message).toBe('Quote numbers end at 999,999,998.');
  });
});
