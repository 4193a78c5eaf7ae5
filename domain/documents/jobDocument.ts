import type { Job } from '@/types/job';
import type { BoxSizes } from '@/types/room';
import type { Settings } from '@/types/settings';
import type { Formatter } from '@/utils/createFormatter';

import type { Branding } from './renderDocument';

/** What a document without prices is rendered from. It shows the job as it is now. */
export interface JobDocumentInput {
  job: Job;
  settings: Settings;
  boxSizes: BoxSizes;
  formatter: Formatter;
  branding: Branding;
  /** `YYYY-MM-DD`. */
  today: string;
}
