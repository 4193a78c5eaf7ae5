import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { StateMessage } from '@/components/common/StateMessage';
import { TextButton } from '@/components/common/TextButton';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';
import { AddRoomSheet } from '@/components/sheets/AddRoomSheet';
import { CONTENT_COLUMN, SPACING } from '@/components/theme';
import { useAddRoom } from '@/hooks/useAddRoom';
import type { Job } from '@/types/job';
import type { Navigation } from '@/types/navigation';

import { CustomerSection } from './CustomerSection';
import { JobHeader } from './JobHeader';
import { OutdatedQuoteNotice } from './OutdatedQuoteNotice';
import { PriceSection } from './PriceSection';
import { QuotesSection } from './QuotesSection';
import { ReviewCard } from './ReviewCard';
import { RoomRow } from './RoomRow';
import { TransportCard } from './TransportCard';
import { useQuoteAction } from './useQuoteAction';

export function JobOverview({ job }: { job: Job }): ReactNode {
  const { id: jobId, rooms } = job;
  const navigation = useNavigation<Navigation>();
  const addRoom = useAddRoom(jobId);
  const quoteAction = useQuoteAction(job);

  return (
    <Screen>
      <JobHeader job={job} />
      <FlashList
        data={rooms}
        keyExtractor={(room) => room.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <RoomRow
            jobId={jobId}
            room={item}
            isFirst={index === 0}
            isLast={index === rooms.length - 1}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <OutdatedQuoteNotice
              jobId={jobId}
              status={quoteAction.status}
              onUpdate={quoteAction.requestQuote}
            />
            <Section
              title="Rooms"
              action={
                rooms.length > 0 && (
                  <TextButton
                    icon="plus"
                    label="Add room"
                    onPress={() => addRoom.openFullSheet()}
                  />
                )
              }
            />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.column}>
            <Card style={styles.noRooms}>
              <StateMessage
                illustration={<RoomIllustration width={120} />}
                title="No rooms yet"
                message="Add the first one, and the price builds up as you go."
              >
                <Button
                  variant="accent"
                  icon="plus"
                  label="Add room"
                  onPress={() => addRoom.openFullSheet()}
                />
              </StateMessage>
            </Card>
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <ReviewCard job={job} onAddRoom={addRoom.openFullSheet} />
            <TransportCard jobId={jobId} />
            <PriceSection job={job} />
            <QuotesSection job={job} />
            <CustomerSection job={job} />
          </View>
        }
      />
      <BottomBar>
        <Button
          variant="secondary"
          icon="checkbox-marked-outline"
          label="Checklist"
          onPress={() => navigation.navigate('Checklist', { jobId })}
          fillsRow
        />
        <Button
          icon="file-document-outline"
          label="Quote"
          isBusy={quoteAction.isIssuing}
          onPress={quoteAction.requestQuote}
          style={styles.mainButton}
        />
      </BottomBar>
      {addRoom.sheetProps && <AddRoomSheet {...addRoom.sheetProps} />}
      {quoteAction.confirmation && (
        <ConfirmDialog
          icon="file-document-edit-outline"
          title="Update the quote?"
          confirmLabel="Update quote"
          {...quoteAction.confirmation}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN,
  header: { ...CONTENT_COLUMN, gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  footer: { ...CONTENT_COLUMN, gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xl },
  noRooms: { padding: 0 },
  mainButton: { flexGrow: 4 },
});
