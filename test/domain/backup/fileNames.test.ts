import { getJobFileName } from '@/domain/backup/fileNames';

it.each([
  ['Zoë Müller', 'Roomtally-job-Zoe-Muller.json'],
  ['Smith & Sons / TV <55"', 'Roomtally-job-Smith-Sons-TV-55.json'],
  ['李 🚚', 'Roomtally-job.json'],
  ['a'.repeat(100), `Roomtally-job-${'a'.repeat(40)}.json`],
])('names the file of %j', (customerName, expectedName) => {
  expect(getJobFileName(customerName)).toBe(expectedName);
});
