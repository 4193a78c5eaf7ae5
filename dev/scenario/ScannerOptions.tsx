import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/fields/FieldError';
import { SwitchRow } from '@/components/fields/Switch';
import type { ScannerScenario } from '@/dev/scanner/scannerScenario';
import type { FileStorage } from '@/types/files';

import { OptionGroup } from './OptionGroup';

interface ScannerOptionsProps {
  scanner: ScannerScenario;
  files: FileStorage;
  onChange(scanner: ScannerScenario): Promise<void>;
}

export function ScannerOptions({ scanner, files, onChange }: ScannerOptionsProps): ReactNode {
  const [fileError, setFileError] = useState<string | null>(null);

  async function loadScanFile(): Promise<void> {
    setFileError(null);
    try {
      const file = await files.pickFile();
      if (file) await onChange({ ...scanner, capturedRoom: JSON.parse(await file.readText()) });
    } catch (error) {
      setFileError(`Could not load the file. ${String(error)}`);
    }
  }

  return (
    <>
      <SwitchRow
        label="Depth sensor"
        hint="Restarts the app"
        value={scanner.hasSensor}
        onChange={(hasSensor) => onChange({ ...scanner, hasSensor })}
      />
      <OptionGroup
        title="During a scan"
        labels={{
          none: 'No error',
          tooDark: 'Too dark',
          trackingLost: 'Tracking lost',
          interrupted: 'Interrupted',
          deviceTooHot: 'Device too hot',
          roomTooLarge: 'Room too large',
          internalError: 'Internal error',
        }}
        value={scanner.incident}
        onChange={(incident) => onChange({ ...scanner, incident })}
      />
      <OptionGroup
        title="Scan result"
        labels={{ room: 'A room', empty: 'Nothing', malformed: 'Malformed JSON' }}
        value={scanner.result}
        onChange={(result) => onChange({ ...scanner, result })}
      />
      <Button
        variant="secondary"
        icon="file-code-outline"
        label="Load RoomPlan JSON"
        onPress={loadScanFile}
      />
      {fileError && <FieldError message={fileError} />}
      {scanner.capturedRoom !== undefined && (
        <Button
          variant="secondary"
          icon="close"
          label="Remove the loaded scan"
          onPress={() => onChange({ ...scanner, capturedRoom: undefined })}
        />
      )}
    </>
  );
}
