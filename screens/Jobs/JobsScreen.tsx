import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/fields/SearchField';
import { CONTENT_COLUMN, createStyles, SPACING } from '@/components/theme';
import { useFocusedAction } from '@/hooks/useFocusedAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectJobCount } from '@/redux/selectors/jobs';
import { selectSettings } from '@/redux/selectors/tables';
import { startJob } from '@/redux/thunks/jobDetails';
import { discardBlankJobs } from '@/redux/thunks/jobs';
import type { ScreenProps } from '@/types/navigation';

import { HeaderLogo } from './HeaderLogo';
import { JobList } from './JobList';
import { NoJobs } from './NoJobs';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const hasJobs = useAppSelector((state) => selectJobCount(state) > 0);
  const companyName = useAppSelector((state) => selectSettings(state).companyName);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  useFocusEffect(
    useCallback(() => {
      dispatch(discardBlankJobs());
    }, [dispatch]),
  );

  const startNewJob = useFocusedAction(() => {
    const result = dispatch(startJob());
    if (result.status === 'limitReached') navigation.navigate('Upgrade', { reason: 'jobLimit' });
    if (result.status === 'added') {
      setQuery('');
      navigation.navigate('JobEditor', { jobId: result.jobId, intent: 'create' });
    }
  });

  const showJob = useCallback(
    (jobId: string) => navigation.navigate('JobDetail', { jobId }),
    [navigation],
  );

  return (
    <Screen>
      <ScreenHeader
        title="Jobs"
        subtitle={companyName || 'Roomtally'}
        leading={<HeaderLogo />}
        actions={
          <IconButton
            variant="header"
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      >
        {hasJobs && (
          <SearchField label="Search name, address or quote" query={query} onChange={setQuery} />
        )}
      </ScreenHeader>
      {hasJobs ? (
        <>
          <JobList query={deferredQuery} onOpen={showJob} />
          <View style={[styles.floatingArea, { bottom: insets.bottom + SPACING.lg }]}>
            <Button
              variant="accent"
              icon="plus"
              label="New job"
              onPress={startNewJob}
              style={styles.floatingButton}
            />
          </View>
        </>
      ) : (
        <NoJobs onNewJob={startNewJob} onRestore={() => navigation.navigate('Restore')} />
      )}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  floatingArea: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingButton: { paddingRight: SPACING.xl, boxShadow: `0 6px 16px ${colors.shadow}` },
}));
