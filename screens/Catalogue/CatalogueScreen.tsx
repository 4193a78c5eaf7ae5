import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/fields/SearchField';
import { AddRoomSheet } from '@/components/sheets/AddRoomSheet';
import { useAddRoom } from '@/hooks/useAddRoom';
import { useAppSelector } from '@/hooks/useStore';
import { selectRoom } from '@/redux/selectors/jobs';
import type { ScreenProps } from '@/types/navigation';

import { CatalogueBar } from './CatalogueBar';
import { CatalogueBrowser } from './CatalogueBrowser';

export function CatalogueScreen({ navigation, route }: ScreenProps<'Catalogue'>): ReactNode {
  const reference = route.params;
  const roomName = useAppSelector((state) => selectRoom(state, reference)?.name);
  const roomType = useAppSelector((state) => selectRoom(state, reference)?.type);
  const addRoom = useAddRoom(reference.jobId);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  if (!roomType) return null;

  function addCustomItem(): void {
    navigation.navigate('ItemEditor', { ...reference, initialName: query?.trim() });
    setQuery(null);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Add items"
        subtitle={roomName}
        onClose={navigation.goBack}
        actions={
          <>
            <IconButton variant="header" icon="ruler" label="Custom item" onPress={addCustomItem} />
            <IconButton
              variant="header"
              icon={query === null ? 'magnify' : 'magnify-close'}
              label={query === null ? 'Search' : 'Close search'}
              onPress={() => setQuery(query === null ? '' : null)}
            />
          </>
        }
      >
        {query !== null && (
          <SearchField autoFocus label="Search the catalogue" query={query} onChange={setQuery} />
        )}
      </ScreenHeader>
      <CatalogueBrowser
        reference={reference}
        roomType={roomType}
        query={query}
        onAddCustom={addCustomItem}
      />
      <CatalogueBar
        reference={reference}
        isCompact={query !== null}
        onDone={() => navigation.popTo('RoomEditor', reference, { merge: true })}
        onNextRoom={addRoom.openQuickSheet}
      />
      {addRoom.sheetProps && <AddRoomSheet {...addRoom.sheetProps} />}
    </Screen>
  );
}
