import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { JOB_STATUSES } from '@/data/jobStatuses';
import { createEmailUrl, isEmailAddress, parsePhoneNumber } from '@/domain/job/contactLinks';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { showErrorToast } from '@/redux/slices/toast';
import type { Job } from '@/types/job';
import type { Navigation } from '@/types/navigation';

import { StatusSheet } from './StatusSheet';

export function CustomerSection({ job }: { job: Job }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const phoneNumber = parsePhoneNumber(job.phone);
  const hasEmail = isEmailAddress(job.email);
  const { label, tone, icon } = JOB_STATUSES[job.status];

  function openUrl(url: string, purpose: string): void {
    links
      .openUrl(url)
      .catch(() => dispatch(showErrorToast(`No app on this device can ${purpose}`)));
  }

  return (
    <Section title="Customer">
      <RowGroup>
        <ListRow
          icon={icon}
          title="Status"
          trailing={<Pill label={label} tone={tone} />}
          onPress={() => setIsChoosingStatus(true)}
        />
        {phoneNumber && (
          <ListRow
            title={job.phone}
            trailing={
              <View style={styles.buttons}>
                <IconButton
                  icon="message-text-outline"
                  label="Text"
                  color="warning"
                  onPress={() => openUrl(`sms:${phoneNumber}`, 'send a text')}
                />
                <IconButton
                  icon="phone-outline"
                  label="Call"
                  color="warning"
                  onPress={() => openUrl(`tel:${phoneNumber}`, 'make a call')}
                />
              </View>
            }
          />
        )}
        {hasEmail && (
          <ListRow
            title={job.email}
            trailing={
              <View style={styles.buttons}>
                <IconButton
                  icon="email-outline"
                  label="Send e-mail"
                  color="warning"
                  onPress={() => openUrl(createEmailUrl(job.email), 'send an e-mail')}
                />
              </View>
            }
          />
        )}
        {!phoneNumber && !hasEmail && (
          <ListRow
            icon="account-plus-outline"
            title="Add phone or e-mail"
            subtitle="To call, text or write from here"
            onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
          />
        )}
      </RowGroup>
      {isChoosingStatus && <StatusSheet job={job} onClose={() => setIsChoosingStatus(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginVertical: -6, marginRight: -6 },
});
