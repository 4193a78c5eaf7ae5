import { useMemo, useState, type ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateMessage } from '@/components/common/StateMessage';
import { SearchField } from '@/components/fields/SearchField';
import { useFormatter } from '@/components/format/useFormatter';
import { SettingsList } from '@/components/settings/SettingsList';
import { searchCurrencies } from '@/domain/settings/currencies';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/types/navigation';

const SAMPLE_AMOUNT = 1250;

export function CurrencyScreen({ navigation }: ScreenProps<'Currency'>): ReactNode {
  const { formatMoney } = useFormatter();
  const [settings, changeSettings] = useSettings();
  // Fixed at mount, so that the rows keep their order while the screen closes after a selection.
  const [initialCode] = useState(settings.currency);
  const [query, setQuery] = useState('');
  const currencies = useMemo(() => searchCurrencies(query, initialCode), [query, initialCode]);

  function describeCurrency(code: string): string {
    const sample = formatMoney(SAMPLE_AMOUNT, code);
    return sample.includes(code) ? sample : `${code} · ${sample}`;
  }

  return (
    <Screen>
      <ScreenHeader title="Currency" onBack={navigation.goBack}>
        <SearchField label="Search currencies" query={query} onChange={setQuery} />
      </ScreenHeader>
      <SettingsList
        key={query}
        entries={currencies}
        getKey={({ code }) => code}
        header={
          <Notice
            tone="info"
            icon="information-outline"
            title="Amounts are not converted"
            message="Your rates keep their numbers. Issued quotes keep their currency."
          />
        }
        emptyState={
          <StateMessage
            icon="magnify"
            title="No currency found"
            message="Try the country, or a code such as EUR."
          />
        }
        renderEntry={({ code, name }) => (
          <ListRow
            title={name}
            subtitle={describeCurrency(code)}
            isSelected={code === settings.currency}
            onPress={() => {
              changeSettings({ currency: code });
              navigation.goBack();
            }}
          />
        )}
      />
    </Screen>
  );
}
