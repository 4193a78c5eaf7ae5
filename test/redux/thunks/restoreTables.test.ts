import { DEFAULT_SETTINGS } from '@/data/defaults';
import { getTableOutcomes } from '@/domain/backup/mergeTables';
import { RESTORE_PROBLEMS } from '@/domain/backup/problems';
import { selectJobCount } from '@/redux/selectors/jobs';
import { selectQuoteStatus } from '@/redux/selectors/quotes';
import { selectPhoneTables } from '@/redux/selectors/restore';
import {
  selectBoxSizes,
  selectDefaultRateCard,
  selectNextQuoteNumber,
  selectRateCards,
  selectSettings,
} from '@/redux/selectors/tables';
import { issueQuote } from '@/redux/thunks/quotes';
import { buildRateCard, buildSettings } from '@/test/builders';
import {
  buildBackupFile,
  buildJobFile,
  buildSignedBundle,
  toFileText,
  toStoredData,
} from '@/test/builders/backups';
import { buildJobOfVolume, LOGO_BASE64 } from '@/test/builders/quotes';
import { FakeStorage } from '@/test/fakes/FakeStorage';
import { launchPhone, type Phone } from '@/test/support/launchPhone';

/** 20 m³ at the file's 30 per m³ is 600. */
const BUNDLE = buildSignedBundle();
const JOB_ID = BUNDLE.job.id;
const JOB_TEXT = toFileText(buildJobFile(BUNDLE));
const FILE_BOX_SIZES = { small: 0.05, medium: 0.08, large: 0.12 };
const FILE_CHARGE = { id: 'crane', label: 'Crane', unitPrice: 400 };
const BACKUP_TEXT = toFileText(
  buildBackupFile([BUNDLE], {
    settings: { companyName: 'File', logoFileName: 'file.png', savedCharges: [FILE_CHARGE] },
    logoBase64: LOGO_BASE64,
    boxSizes: FILE_BOX_SIZES,
  }),
);

const OWN_JOB = buildJobOfVolume(10);
const OWN_CHARGE = { id: 'storage', label: 'Storage', unitPrice: 90 };
const OWN_DATA = {
  jobs: [OWN_JOB],
  rateCards: [buildRateCard({ pricePerM3: 50 })],
  boxSizes: { small: 0.03, medium: 0.06, large: 0.1 },
  settings: buildSettings({ companyName: 'Phone', savedCharges: [OWN_CHARGE] }),
};

async function readOutcomes(phone: Phone, text: string) {
  const tables = selectPhoneTables(phone.getState(), phone.locale);
  return Object.values(getTableOutcomes(tables, await phone.planFile(text)));
}

describe('settings and box volumes', () => {
  it('replace untouched defaults without a choice', async () => {
    expect(await readOutcomes(await launchPhone(), BACKUP_TEXT)).toEqual(Array(3).fill('restore'));
  });

  it('need a choice once the user has changed them', async () => {
    const phone = await launchPhone(OWN_DATA);

    expect(await readOutcomes(phone, BACKUP_TEXT)).toEqual(Array(3).fill('choice'));
  });

  it('need nothing after they were restored', async () => {
    const phone = await launchPhone();
    await phone.restoreFile(BACKUP_TEXT);

    expect(await readOutcomes(phone, BACKUP_TEXT)).toEqual(Array(3).fill('leave'));
  });

  it.each([
    ['phone', 'Phone', null, OWN_DATA.boxSizes],
    ['file', 'File', 'file.png', FILE_BOX_SIZES],
  ] as const)(
    'come from the %s when chosen, with the lists of both',
    async (source, companyName, logoFileName, boxSizes) => {
      const phone = await launchPhone(OWN_DATA);
      await phone.restoreFile(BACKUP_TEXT, { settings: source, boxSizes: source });

      const savedCharges = [OWN_CHARGE, FILE_CHARGE];
      const state = phone.getState();
      expect(selectSettings(state)).toMatchObject({ companyName, logoFileName, savedCharges });
      expect(selectBoxSizes(state)).toEqual(boxSizes);
    },
  );

  it('keep the logo of the phone when the file has none', async () => {
    const phone = await launchPhone({ settings: buildSettings({ logoFileName: 'own.png' }) });
    await phone.files.writeLogo('own.png', LOGO_BASE64);
    await phone.restoreFile(toFileText(buildBackupFile()), { settings: 'file' });

    expect(selectSettings(phone.getState()).logoFileName).toBe('own.png');
    expect(await phone.files.readLogo('own.png')).toBe(LOGO_BASE64);
  });

  it.each([
    ['a fresh phone', {}, 'GBP'],
    ['a phone with its own rates', { rateCards: OWN_DATA.rateCards }, 'EUR'],
  ])('leave %s that imports a GBP job', async (_name, data, expectedCurrency) => {
    const phone = await launchPhone(data);
    await phone.restoreFile(toFileText(buildJobFile(BUNDLE, 'GBP')));

    expect(selectSettings(phone.getState()).currency).toBe(expectedCurrency);
  });

  it('are refused, with every job, when a merged list is past its limit', async () => {
    const vehicle = DEFAULT_SETTINGS.vehicles[0]!;
    const vehicles = Array.from({ length: 30 }, (_, index) => ({ ...vehicle, id: `v${index}` }));
    const phone = await launchPhone({ settings: buildSettings({ vehicles }) });
    const text = toFileText(buildBackupFile([BUNDLE], { settings: { vehicles: [vehicle] } }));

    expect((await phone.restoreFile(text))?.message).toMatch(/up to 30 vehicles/);
    expect(selectJobCount(phone.getState())).toBe(0);
  });

  it('are not restored over an unreadable table', async () => {
    const phone = await launchPhone({}, new FakeStorage(new Map([['settings', '{']])));

    expect(await phone.restoreFile(BACKUP_TEXT)).toEqual(RESTORE_PROBLEMS.unreadableTables);
  });
});

describe('a shared job', () => {
  async function shareQuotedJob() {
    const settings = buildSettings({
      companyName: 'Harbour',
      unitSystem: 'imperial',
      terms: 'Cash',
    });
    const office = await launchPhone({ ...OWN_DATA, settings });
    await office.readJob(OWN_JOB.id);
    await office.dispatch(issueQuote(OWN_JOB.id));
    return office.shareJob(OWN_JOB.id);
  }

  it('has a current quote on a fresh phone', async () => {
    const crew = await launchPhone();
    await crew.restoreFile(await shareQuotedJob());
    await crew.readJob(OWN_JOB.id);

    expect(selectQuoteStatus(crew.getState(), OWN_JOB.id, crew.clock.now)).toBe('current');
  });

  it('changes no setting or box volume of a phone with its own rates', async () => {
    const phone = await launchPhone({ rateCards: [buildRateCard()] });
    const { settings, boxSizes } = phone.getState().tables;
    await phone.restoreFile(await shareQuotedJob());

    expect(phone.getState().tables).toMatchObject({
      settings: { ...settings, nextQuoteNumber: 2 },
      boxSizes,
    });
  });
});

describe('rate cards with the same id and other rates', () => {
  it.each([
    ['a shared job', JOB_TEXT, 'phone', 50],
    ['a backup that keeps the default', BACKUP_TEXT, 'phone', 50],
    ['a backup that sets the default', BACKUP_TEXT, 'file', 30],
  ] as const)('price each job with its own rates after %s', async (_name, text, source, rate) => {
    const phone = await launchPhone(OWN_DATA);
    await phone.restoreFile(text, { rateCards: source });

    expect([await phone.readTotal(OWN_JOB.id), await phone.readTotal(JOB_ID)]).toEqual([500, 600]);
    expect(selectDefaultRateCard(phone.getState()).pricePerM3).toBe(rate);
  });

  it('are added once, with a mark', async () => {
    const phone = await launchPhone(OWN_DATA);
    await phone.restoreFile(BACKUP_TEXT);
    await phone.restoreFile(toFileText(buildBackupFile([buildSignedBundle()])));

    const names = selectRateCards(phone.getState()).map((card) => card.name);
    expect(names).toEqual(['Standard', 'Standard (imported)']);
  });

  it('are not added back to the office when the crew returns the job', async () => {
    const office = await launchPhone({ ...toStoredData(BUNDLE), rateCards: [buildRateCard()] });
    const crew = await launchPhone(OWN_DATA);
    await crew.restoreFile(await office.shareJob(JOB_ID));
    await crew.changeJob(JOB_ID, { status: 'done' });
    await office.restoreFile(await crew.shareJob(JOB_ID));

    expect(await office.readJob(JOB_ID)).toMatchObject({ status: 'done', rateCardId: 'standard' });
    expect(selectRateCards(office.getState())).toEqual([buildRateCard()]);
  });

  it('do not reassign the jobs of a card that the phone has deleted', async () => {
    const card = buildRateCard({ id: 'new', pricePerM3: 50, replacedCardIds: ['standard'] });
    const phone = await launchPhone({ ...OWN_DATA, rateCards: [card] });
    await phone.restoreFile(BACKUP_TEXT);

    expect([await phone.readTotal(OWN_JOB.id), await phone.readTotal(JOB_ID)]).toEqual([500, 600]);
  });
});

it.each([
  ['above the quote of a shared job', 1, JOB_TEXT, 8],
  [
    'to that of a backup',
    1,
    toFileText(buildBackupFile([], { settings: { nextQuoteNumber: 40 } })),
    40,
  ],
  ['no lower than it was', 90, BACKUP_TEXT, 90],
])('sets the quote counter %s', async (_title, nextQuoteNumber, text, expectedNumber) => {
  const phone = await launchPhone({ settings: buildSettings({ nextQuoteNumber }) });
  await phone.restoreFile(text);

  const nextLaunch = await launchPhone({}, phone.storage.restart());
  expect(selectNextQuoteNumber(nextLaunch.getState())).toBe(expectedNumber);
});
