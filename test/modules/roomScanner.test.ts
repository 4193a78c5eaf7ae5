// The Swift is not compiled in CI, so these tests compare the names that cross to JavaScript.
import { readFileSync } from 'node:fs';
import path from 'node:path';

function readSource(filePath: string) {
  return readFileSync(path.join(__dirname, '../../modules/room-scanner', filePath), 'utf8');
}

/** Returns the distinct values of the first group of `pattern`, sorted. Throws when there are none. */
function findNames(source: string, pattern: RegExp) {
  const names = Array.from(source.matchAll(pattern), (match) => match[1] ?? '');
  if (names.length === 0) throw new Error(`${pattern} matches nothing.`);
  return [...new Set(names)].sort();
}

/** Returns the string literals within the first group of `pattern`. */
function findLiterals(source: string, pattern: RegExp) {
  return findNames(findNames(source, pattern).join(), /["'](\w+)["']/g);
}

const typeScript = readSource('index.ts');
const moduleSwift = readSource('ios/RoomScannerModule.swift');
const captureSwift = readSource('ios/RoomCapture.swift');
const payloadsSwift = readSource('ios/RoomScannerPayloads.swift');

it('registers the Swift class for autolinking', () => {
  expect(JSON.parse(readSource('expo-module.config.json')).apple.modules).toEqual(
    findNames(moduleSwift, /class (\w+): Module/g),
  );
});

it('uses one module name', () => {
  expect(findNames(moduleSwift, /\bName\("(\w+)"\)/g)).toEqual(
    findNames(typeScript, /MODULE_NAME = '(\w+)'/g),
  );
});

it('declares the same synchronous functions', () => {
  expect(findNames(moduleSwift, /\bFunction\("(\w+)"\)/g)).toEqual(
    findNames(typeScript, /^ {2}(\w+)\(\): (?!Promise)/gm),
  );
});

it('declares the same asynchronous functions', () => {
  expect(findNames(moduleSwift, /AsyncFunction\("(\w+)"\)/g)).toEqual(
    findNames(typeScript, /^ {2}(\w+)\(\): Promise/gm),
  );
});

it('declares the same events', () => {
  expect(findLiterals(moduleSwift, /Events\((.+)\)/g)).toEqual(
    findNames(typeScript, /(on\w+)\(event/g),
  );
});

it('sends each event with the payload key that TypeScript reads', () => {
  const sentEvents = findNames(captureSwift, /sendEvent\("(\w+", \["\w+)"/g);
  const readEvents = findNames(typeScript, /(on\w+\(event: \{\s+\w+)/g);

  expect(sentEvents.map((event) => event.replace('", ["', '.'))).toEqual(
    readEvents.map((event) => event.replace(/\(event: \{\s+/, '.')),
  );
});

it.each([
  ['instruction', /func getInstructionName([^]+?)\n\}/g, /instruction:([^;]+);/g],
  ['failure', /func getFailureName([^]+?)\n\}/g, /failure:([^;]+);/g],
])('uses the same %s names', (_, swiftPattern, typeScriptPattern) => {
  expect(findLiterals(payloadsSwift, swiftPattern)).toEqual(
    findLiterals(typeScript, typeScriptPattern),
  );
});
