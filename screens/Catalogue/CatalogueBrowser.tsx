import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StateMessage } from '@/components/common/StateMessage';
import { SPACING } from '@/components/theme';
import { LIKELY_PIECE_IDS } from '@/data/catalogue/likelyPieces';
import { ROOM_TYPES } from '@/data/roomTypes';
import { getPieces } from '@/domain/catalogue/getPieces';
import { searchPieces } from '@/domain/catalogue/searchPieces';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/tables';
import type { RoomReference } from '@/types/job';
import { roomTypeSchema, type RoomType } from '@/types/room';

import { PieceGrid } from './PieceGrid';

const PERSONAL_TABS = {
  recent: {
    label: 'Recent',
    icon: 'history',
    title: 'Nothing recent yet',
    message: 'The pieces that you add will show here.',
  },
  custom: {
    label: 'My items',
    icon: 'star-outline',
    title: 'No items of your own yet',
    message: 'Add a custom item and keep it, to use it in any job.',
  },
} as const;

const TABS = { ...ROOM_TYPES, ...PERSONAL_TABS };
type Tab = keyof typeof TABS;

interface CatalogueBrowserProps {
  reference: RoomReference;
  roomType: RoomType;
  /** Null while the search field is closed. */
  query: string | null;
  onAddCustom(): void;
}

/** The tabs and their grid, or the search results. */
export function CatalogueBrowser({
  reference,
  roomType,
  query,
  onAddCustom,
}: CatalogueBrowserProps): ReactNode {
  const store = useAppStore();
  const customPieces = useAppSelector((state) => selectSettings(state).customPieces);
  const [tab, setTab] = useState<Tab>(roomType);
  const searchText = query?.trim() ?? '';

  const pieces = useMemo(() => {
    if (searchText !== '') return searchPieces(searchText, customPieces);
    if (tab === 'custom') return customPieces;
    // Recent is read when its tab opens: a subscription would move each tile as it is tapped.
    const { recentPieceIds } = selectSettings(store.getState());
    return getPieces(tab === 'recent' ? recentPieceIds : LIKELY_PIECE_IDS[tab], customPieces);
  }, [searchText, tab, customPieces, store]);

  const otherRoomTypes = roomTypeSchema.options.filter((type) => type !== roomType);
  const tabs: Tab[] = [roomType, 'recent', 'custom', ...otherRoomTypes];
  const emptyState =
    searchText === ''
      ? PERSONAL_TABS[tab === 'recent' ? 'recent' : 'custom']
      : ({
          icon: 'magnify',
          title: 'No match',
          message: `“${searchText}” is not in the catalogue.`,
        } as const);

  return (
    <>
      {query === null ? (
        <ChipRow>
          {tabs.map((name) => (
            <Chip
              key={name}
              label={TABS[name].label}
              isSelected={name === tab}
              onPress={() => setTab(name)}
            />
          ))}
        </ChipRow>
      ) : (
        <View style={styles.gap} />
      )}
      {pieces.length > 0 ? (
        <PieceGrid
          reference={reference}
          pieces={pieces}
          canDelete={tab === 'custom' && searchText === ''}
          onAddCustom={onAddCustom}
        />
      ) : (
        <ScreenBody>
          <StateMessage
            icon={emptyState.icon}
            title={emptyState.title}
            message={emptyState.message}
          >
            <Button
              label={searchText === '' ? 'Add a custom item' : 'Add as custom item'}
              onPress={onAddCustom}
            />
          </StateMessage>
        </ScreenBody>
      )}
    </>
  );
}

const styles = StyleSheet.create({ gap: { height: SPACING.md } });
