import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { describeFloorAccess } from '@/domain/job/describeFloorAccess';
import { useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/redux/selectors/jobs';

interface MoveDetailsSheetProps {
  jobId: string;
  onClose(): void;
}

export function MoveDetailsSheet({ jobId, onClose }: MoveDetailsSheetProps): ReactNode {
  const job = useAppSelector((state) => selectJob(state, jobId));
  if (!job) return null;

  const sections = [
    { title: 'Crew notes', text: job.crewNotes },
    {
      title: 'Moving from',
      text: job.originAddress || 'No address entered',
      access: describeFloorAccess(job.originFloor, job.originLift),
    },
    {
      title: 'Moving to',
      text: job.destAddress || 'No address entered',
      access: describeFloorAccess(job.destFloor, job.destLift),
    },
    { title: 'Customer’s phone', text: job.phone },
    { title: 'Notes on the quote', text: job.customerNotes },
  ].filter(({ text }) => text.trim() !== '');

  return (
    <Sheet title="Addresses and notes" onClose={onClose}>
      {sections.map(({ title, text, access }) => (
        <Section key={title} title={title}>
          <Card>
            <AppText selectable>{text}</AppText>
            {access && <AppText variant="strong">{access}</AppText>}
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}
