import type { Repository, TableName, Tables } from '@/types/repository';

/** Returns a table as the next launch would read it. Rejects when it is missing or unreadable. */
export async function readStoredTable<Name extends TableName>(
  { repository }: { repository: Repository },
  name: Name,
): Promise<Tables[Name]> {
  const result = await repository.readTable(name);
  if (result.status !== 'found') throw new Error(`Table ${name} is ${result.status}`);
  return result.value;
}
