import { useEffect, useState } from 'react';

import { selectSettings } from '@/redux/selectors/tables';

import { useAccess } from './useAccess';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

/** Returns the logo as a data URI. Null without Pro, or while the file is absent or unreadable. */
export function useLogoUri(): string | null {
  const { files } = useServices();
  const { printsLogo } = useAccess();
  const fileName = useAppSelector((state) =>
    printsLogo ? selectSettings(state).logoFileName : null,
  );
  const [pngBase64, setPngBase64] = useState<string | null>(null);

  useEffect(() => {
    if (!fileName) return;
    let isCurrent = true;
    void files
      .readLogo(fileName)
      .catch(() => null)
      .then((contents) => {
        if (isCurrent) setPngBase64(contents);
      });
    return () => {
      isCurrent = false;
      setPngBase64(null);
    };
  }, [files, fileName]);

  return fileName && pngBase64 ? `data:image/png;base64,${pngBase64}` : null;
}
