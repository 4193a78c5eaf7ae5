import { TABLE_SCHEMAS, type Repository } from '@/types/repository';

import { createJobRepository } from './createJobRepository';
import { encodeDocument } from './documents';
import { getArchiveKey } from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { readDocument } from './readDocument';

/** Create one repository per launch: it must be the only writer of `storage`. */
export function createRepository(storage: KeyValueStorage): Repository {
  return {
    ...createJobRepository(storage),

    readTable: (name) => readDocument(storage, name, TABLE_SCHEMAS[name]),

    async writeTable(name, value) {
      await storage.setItem(name, encodeDocument(TABLE_SCHEMAS[name].parse(value)));
    },

    async archiveTable(name, archiveId) {
      const text = await storage.getItem(name);
      if (text !== null) await storage.setItem(getArchiveKey(name, archiveId), text);
    },
  };
}
