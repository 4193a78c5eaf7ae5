import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import type { BackupFile } from '@/types/backup';
import type { IconName } from '@/types/icon';
import {
  RESTORED_TABLE_NAMES,
  type RestoreChoices,
  type RestoredTableName,
  type RestoreSource,
  type TableOutcome,
} from '@/types/restore';

import { ChoiceRow, SOURCE_OPTIONS } from './ChoiceRow';

type TableText = Record<'title' | 'restore' | 'choice', string> & { icon: IconName };

const BACKUP_TEXTS: Record<RestoredTableName, TableText> = {
  settings: {
    icon: 'office-building-outline',
    title: 'Company and quote settings',
    restore: 'Filled in from the file',
    choice: 'The file has other values. Vehicles, charges and pieces from both are kept.',
  },
  rateCards: {
    icon: 'tag-outline',
    title: 'Rate cards',
    restore: 'Taken from the file. Rates that you set stay.',
    choice: 'Choose the default for new jobs. Each job keeps its own rates.',
  },
  boxSizes: {
    icon: 'package-variant-closed',
    title: 'Box volumes',
    restore: 'Taken from the file',
    choice: 'The file has other values. They set the volume of the boxes in every job.',
  },
};

const TABLE_TEXTS: Record<BackupFile['kind'], typeof BACKUP_TEXTS> = {
  backup: BACKUP_TEXTS,
  job: {
    ...BACKUP_TEXTS,
    settings: {
      ...BACKUP_TEXTS.settings,
      restore: 'Set to match the file',
      choice: 'The file has other values. Your choice applies to every job.',
    },
  },
};

interface TableChoicesProps {
  kind: BackupFile['kind'];
  outcomes: Record<RestoredTableName, TableOutcome>;
  choices: RestoreChoices;
  onChange(name: RestoredTableName, source: RestoreSource): void;
}

export function TableChoices({ kind, outcomes, choices, onChange }: TableChoicesProps): ReactNode {
  const rows = RESTORED_TABLE_NAMES.flatMap((name) => {
    const outcome = outcomes[name];
    if (outcome === 'leave') return [];
    const { icon, title, [outcome]: subtitle } = TABLE_TEXTS[kind][name];
    if (outcome === 'restore') return <ListRow key={name} {...{ icon, title, subtitle }} />;
    return (
      <ChoiceRow
        key={name}
        {...{ icon, title, subtitle }}
        options={SOURCE_OPTIONS}
        value={choices[name]}
        onChange={(source) => onChange(name, source)}
      />
    );
  });
  if (rows.length === 0) return null;

  return (
    <Section title="Settings and rates">
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}
