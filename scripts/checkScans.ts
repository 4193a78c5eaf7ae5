// Checks each RoomPlan JSON file of a directory against that directory's expected.json.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod/mini';

import { calculateItemsVolume } from '@/domain/inventory/volume';
import { convertCapturedRoom } from '@/domain/scan/convertCapturedRoom';
import { createInventory } from '@/domain/scan/createInventory';
import { parseCapturedRoom } from '@/domain/scan/parseCapturedRoom';

const EXPECTATIONS_FILE_NAME = 'expected.json';

const expectationSchema = z.object({
  floorAreaM2: z.number(),
  ceilingHeightM: z.number(),
  totalVolumeM3: z.number(),
  minIncludedVolumeM3: z.number(),
  maxIncludedVolumeM3: z.number(),
  excludedObjectIndexes: z.array(z.int()),
  ambiguousObjectIndexes: z.array(z.int()),
});
type Expectation = z.infer<typeof expectationSchema>;

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkRange(name: string, actual: number | null, min: number, max: number): string[] {
  if (actual !== null && actual >= min && actual <= max) return [];
  return [`${name} is ${actual}, expected ${min.toFixed(3)} to ${max.toFixed(3)}`];
}

function checkVolume(name: string, actual: number, min: number, max: number): string[] {
  return checkRange(name, actual, min * 0.97 - 0.02, max * 1.03 + 0.02);
}

function checkSwitches(
  capturedRoom: unknown,
  ceilingHeightM: number | null,
  expected: Expectation,
): string[] {
  const { objects } = parseCapturedRoom(capturedRoom);
  const rows = createInventory(objects, ceilingHeightM);
  return objects.flatMap((box, objectIndex) => {
    const included = rows.find((row) => row.boxes.includes(box))?.item.included;
    const expectedIncluded = !expected.excludedObjectIndexes.includes(objectIndex);
    return included === expectedIncluded || expected.ambiguousObjectIndexes.includes(objectIndex)
      ? []
      : [`objects[${objectIndex}] has included=${included}, expected ${expectedIncluded}`];
  });
}

/** Returns one message for each mismatch. */
function checkScan(capturedRoom: unknown, expected: Expectation): string[] {
  const { floorAreaM2, ceilingHeightM, items } = convertCapturedRoom(capturedRoom);
  const totalVolumeM3 = calculateItemsVolume(items.map((item) => ({ ...item, included: true })));
  return [
    ...checkRange(
      'floorAreaM2',
      floorAreaM2,
      expected.floorAreaM2 * 0.99,
      expected.floorAreaM2 * 1.01,
    ),
    ...checkRange(
      'ceilingHeightM',
      ceilingHeightM,
      expected.ceilingHeightM - 0.02,
      expected.ceilingHeightM + 0.02,
    ),
    ...checkVolume('totalVolumeM3', totalVolumeM3, expected.totalVolumeM3, expected.totalVolumeM3),
    ...checkVolume(
      'includedVolumeM3',
      calculateItemsVolume(items),
      expected.minIncludedVolumeM3,
      expected.maxIncludedVolumeM3,
    ),
    ...checkSwitches(capturedRoom, ceilingHeightM, expected),
  ];
}

function checkScanFile(filePath: string, expected: Expectation | undefined): string[] {
  if (!expected) return [`${EXPECTATIONS_FILE_NAME} has no entry for this file`];
  try {
    return checkScan(readJson(filePath), expected);
  } catch (error) {
    return [String(error)];
  }
}

function checkDirectory(directory: string): boolean {
  const expectations = z
    .record(z.string(), expectationSchema)
    .parse(readJson(path.join(directory, EXPECTATIONS_FILE_NAME)));
  const fileScanNames = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json') && fileName !== EXPECTATIONS_FILE_NAME)
    .map((fileName) => path.basename(fileName, '.json'));
  const scanNames = [...new Set([...fileScanNames, ...Object.keys(expectations)])].sort();

  let failedCount = 0;
  for (const name of scanNames) {
    const messages = checkScanFile(path.join(directory, `${name}.json`), expectations[name]);
    console.log(`${messages.length === 0 ? 'pass' : 'FAIL'} ${name}`);
    messages.forEach((message) => console.log(`     ${message}`));
    if (messages.length > 0) failedCount += 1;
  }
  console.log(`${scanNames.length - failedCount} passed, ${failedCount} failed`);
  return scanNames.length > 0 && failedCount === 0;
}

const [directory] = process.argv.slice(2);
if (directory) {
  process.exitCode = checkDirectory(directory) ? 0 : 1;
} else {
  console.error('Usage: npm run test:scans -- <directory>');
  process.exitCode = 2;
}
