import { countBoxes, formatBoxCount } from '@/domain/inventory/boxes';
import { estimateBoxes } from '@/domain/inventory/estimateBoxes';
import type { Formatter } from '@/utils/createFormatter';
import { formatCount } from '@/utils/formatCount';

import type { Finding } from './reviewJob';

interface FindingText {
  title: string;
  message: string;
  fixLabel: string;
}

const MISSING_CHARGE_TITLES = {
  piano: 'No charge for the piano',
  weekend: 'No charge for a weekend move',
};

export function describeFinding(finding: Finding, { formatRate }: Formatter): FindingText {
  switch (finding.kind) {
    case 'missingCharge':
      return {
        title: MISSING_CHARGE_TITLES[finding.cause],
        message: `Your saved charge for it is ${formatRate(finding.charge.unitPrice)}.`,
        fixLabel: 'Add charge',
      };
    case 'noItems':
      return {
        title: `${finding.room.name} has no items`,
        message: 'Add its furniture, or dismiss this if it holds none.',
        fixLabel: 'Add items',
      };
    case 'noBoxes': {
      const boxCount = countBoxes(estimateBoxes(finding.room.type, finding.room.floorAreaM2));
      return {
        title: `${finding.room.name} has no boxes`,
        message: `A room like this usually needs about ${boxCount}.`,
        fixLabel: `Add ${formatBoxCount(boxCount)}`,
      };
    }
    case 'uncheckedItems': {
      const itemCount = finding.room.items.filter((item) => item.needsCheck).length;
      return {
        title: `${finding.room.name} has ${formatCount(itemCount, 'item')} to check`,
        message: 'The scan was not sure what it saw, or whether it is built in.',
        fixLabel: 'Check items',
      };
    }
    case 'partialScan':
      return {
        title: `${finding.room.name} is only partly scanned`,
        message: 'Add anything that the scan did not reach.',
        fixLabel: 'Add items',
      };
    case 'noOuterRooms':
      return {
        title: 'No loft, garage or garden',
        message: 'They are easy to forget and can fill a van.',
        fixLabel: 'Add one',
      };
    case 'noDistance':
      return {
        title: 'No distance entered',
        message: 'The price does not include the drive.',
        fixLabel: 'Enter distance',
      };
    case 'exampleRates':
      return {
        title: 'Priced with example rates',
        message: 'Enter or confirm your own before you quote.',
        fixLabel: 'Set rates',
      };
    case 'noCompanyName':
      return {
        title: 'No company name',
        message: 'The quote will not say who it is from.',
        fixLabel: 'Add name',
      };
  }
}
