import { useFormatter } from '@/components/format/useFormatter';
import { PAPER_LABELS } from '@/data/paper';
import { formatQuoteNumber } from '@/domain/quote/quoteNumber';
import { getCurrency } from '@/domain/settings/currencies';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectBoxSizes,
  selectDefaultRateCard,
  selectNextQuoteNumber,
  selectRateCards,
  selectSettings,
} from '@/redux/selectors/tables';
import { BOX_SIZES } from '@/types/room';
import { formatCount } from '@/utils/formatCount';
import { getUnitSymbol } from '@/utils/units';

type SettingsRow =
  | 'company'
  | 'quotes'
  | 'rateCards'
  | 'tax'
  | 'currency'
  | 'savedCharges'
  | 'boxSizes'
  | 'vehicles'
  | 'backup';

function describeCount(count: number, noun: string): string {
  return count === 0 ? 'None' : formatCount(count, noun);
}

/** Returns the current value of each Settings row, as its subtitle. */
export function useSettingsSummaries(): Record<SettingsRow, string> {
  const { formatTimestamp, formatPercent, formatRate, formatVolume, unitSystem } = useFormatter();
  const settings = useAppSelector(selectSettings);
  const boxSizes = useAppSelector(selectBoxSizes);
  const defaultCard = useAppSelector(selectDefaultRateCard);
  const cardCount = useAppSelector(selectRateCards).length;
  const quoteNumber = useAppSelector(selectNextQuoteNumber);

  const rate = `${formatRate(defaultCard.pricePerM3, 'volumeRate')} per ${getUnitSymbol('volume', unitSystem)}`;
  const cardLabel = cardCount > 1 ? formatCount(cardCount, 'card') : defaultCard.name;

  return {
    company: settings.companyName || 'Add your name, address and logo',
    quotes: `Next is ${formatQuoteNumber(quoteNumber)} · ${PAPER_LABELS[settings.paperSize]}`,
    rateCards: `${defaultCard.isExample ? 'Example rates' : cardLabel} · ${rate}`,
    tax: `${settings.taxName} ${formatPercent(defaultCard.taxPct)}`.trim(),
    currency: `${getCurrency(settings.currency).name} · ${settings.currency}`,
    savedCharges: describeCount(settings.savedCharges.length, 'charge'),
    boxSizes: BOX_SIZES.map((size) => formatVolume(boxSizes[size])).join(' · '),
    vehicles: describeCount(settings.vehicles.length, 'vehicle'),
    backup: settings.lastBackupAt
      ? `Last backup ${formatTimestamp(settings.lastBackupAt, 'medium')}`
      : 'No backup yet',
  };
}
