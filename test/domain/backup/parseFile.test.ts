import { copyBundle } from '@/domain/backup/copyBundle';
import { parseFile } from '@/domain/backup/parseFile';
import { RESTORE_PROBLEMS } from '@/domain/backup/problems';
import { measureJobBytes } from '@/domain/job/checkJobLimits';
import { buildItem, buildRateCard, buildRoom } from '@/test/builders';
import {
  buildBackupFile,
  buildJobFile,
  buildSignedBundle,
  toFileText,
} from '@/test/builders/backups';
import { buildNumberedRooms, LOGO_BASE64 } from '@/test/builders/quotes';
import type { BackupFile, JobBundle } from '@/types/backup';
import { JOB_LIMITS } from '@/types/limits';

const BUNDLE = buildSignedBundle({ customerName: 'Zoë 李 🚚 "Smith" & Sons' });
const FILE = buildBackupFile([BUNDLE], { logoBase64: LOGO_BASE64 });
const TEXT = toFileText(FILE);
const [SNAPSHOT, SIGNATURE] = [BUNDLE.snapshots[0]!, BUNDLE.signatures[0]!];

function parseText(text: string) {
  return parseFile(text, () => {});
}

function buildDamagedResult(defect: string) {
  return { problem: { title: 'The file is damaged', message: expect.stringContaining(defect) } };
}

describe('an intact file', () => {
  it('is written in ASCII', () => {
    expect(TEXT).toMatch(/^[\n -~]+$/);
  });

  it.each([
    ['as written', TEXT],
    ['with a byte-order mark', `\uFEFF${TEXT}`],
    ['with CRLF', TEXT.replaceAll('\n', '\r\n')],
    ['indented with tabs and unescaped', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ])('parses %s', async (_name, text) => {
    expect(await parseText(text)).toEqual({ file: FILE });
  });

  it('parses with the restored copy of a job that is at the size limit', async () => {
    const job = { ...BUNDLE.job, dismissedFindingIds: [''] };
    job.dismissedFindingIds = ['a'.repeat(JOB_LIMITS.sizeBytes - measureJobBytes(job))];
    const file = buildBackupFile([copyBundle({ ...BUNDLE, job })]);

    expect(await parseText(toFileText(file))).toEqual({ file });
  });

  it('drops an entitlement and a sensor flag that were added to it', async () => {
    const settings = { ...FILE.settings, hasDepthSensor: true };
    const text = JSON.stringify({ ...FILE, settings, entitlement: { isPro: true } });

    expect(await parseText(text)).toEqual({ file: FILE });
  });
});

describe('a refused file', () => {
  it('is incomplete when it is truncated at any length', async () => {
    for (let length = 0; length < TEXT.trimEnd().length; length += 1) {
      expect(await parseText(TEXT.slice(0, length))).toEqual({
        problem: RESTORE_PROBLEMS.truncated,
      });
    }
  });

  it.each(['%PDF-1.7 \uFFFD', 'name,volume\nSofa,1', '[]', 'null', '{"format":"other"}', '{"a":'])(
    'is foreign when it holds %j',
    async (text) => {
      expect(await parseText(text)).toEqual({ problem: RESTORE_PROBLEMS.foreign });
    },
  );

  it('is newer when its version is higher, whatever else it holds', async () => {
    const text = JSON.stringify({ format: 'roomtally', schemaVersion: 2 });

    expect(await parseText(text)).toEqual({ problem: RESTORE_PROBLEMS.newer });
  });

  it.each(['utf16le', 'latin1'] as const)('names the encoding when saved as %s', async (name) => {
    const text = Buffer.from(JSON.stringify(FILE), name).toString('utf8');

    expect(await parseText(text)).toEqual({ problem: RESTORE_PROBLEMS.encoding });
  });

  it.each<[string, Partial<Record<keyof BackupFile | 'logoBase64', unknown>>]>([
    ['exactly one default rate card', { rateCards: [] }],
    ['exactly one default rate card', { rateCards: [buildRateCard(), buildRateCard({ id: 'b' })] }],
    ['a rate card twice', { rateCards: [buildRateCard(), buildRateCard({ isDefault: false })] }],
    ['at rateCards.0.taxPct', { rateCards: [buildRateCard({ taxPct: 101 })] }],
    ['at logoBase64', { logoBase64: 'bm90IGEgUE5H' }],
    ['at logoBase64', { logoBase64: `${LOGO_BASE64}"><b>` }],
    ['at settings.logoFileName', { settings: { ...FILE.settings, logoFileName: 'a/b.png' } }],
    ['no list of jobs', { jobs: null }],
    ['a job twice', { jobs: [BUNDLE, BUNDLE] }],
  ])('is damaged: %s', async (defect, changes) => {
    expect(await parseText(JSON.stringify({ ...FILE, ...changes }))).toEqual(
      buildDamagedResult(defect),
    );
  });

  it('is damaged when a shared job file holds a second job', async () => {
    const file = { ...buildJobFile(BUNDLE), jobs: [BUNDLE, buildSignedBundle()] };

    expect(await parseText(toFileText(file))).toEqual(buildDamagedResult('exactly one job'));
  });

  const item = buildItem();
  const { job } = BUNDLE;
  it.each<[string, Partial<JobBundle>]>([
    ['has a missing or invalid value at job.distanceKm', { job: { ...job, distanceKm: -1 } }],
    [
      'is past a limit. A job can have up to 100 rooms',
      { job: { ...job, rooms: buildNumberedRooms(101, 0) } },
    ],
    [
      'has a part larger than 1.04 MB',
      { signatures: [{ ...SIGNATURE, path: 'M'.repeat(1.04e6) }] },
    ],
    ['lists the same entry', { job: { ...job, rooms: [buildRoom({ items: [item, item] })] } }],
    ['lists the same entry', { snapshots: [SNAPSHOT, SNAPSHOT] }],
    ['has a quote that does not belong', { snapshots: [{ ...SNAPSHOT, jobId: 'other' }] }],
    ['has a quote that does not belong', { snapshots: [{ ...SNAPSHOT, number: 8 }] }],
    ['has a signature that does not belong', { signatures: [{ ...SIGNATURE, jobId: 'other' }] }],
    ['has a signature that does not belong', { signatures: [{ ...SIGNATURE, quoteId: 'other' }] }],
    ['has a quote in an unknown language', { snapshots: [{ ...SNAPSHOT, languageTag: 'en_GB' }] }],
  ])('is damaged when its last job %s', async (defect, changes) => {
    const file = buildBackupFile([buildSignedBundle(), { ...BUNDLE, ...changes }]);

    expect(await parseText(toFileText(file))).toEqual(buildDamagedResult(`Job 2 ${defect}`));
  });
});
