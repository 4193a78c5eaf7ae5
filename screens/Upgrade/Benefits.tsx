import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { CONTENT_COLUMN, createStyles, RADII, SPACING } from '@/components/theme';
import { FREE_JOB_LIMIT } from '@/domain/entitlement/getAccess';
import type { PlanStatus } from '@/domain/entitlement/getPlanStatus';
import { useAppSelector } from '@/hooks/useStore';
import { selectJobCount } from '@/redux/selectors/jobs';

import { PLANS } from './plans';

const BENEFITS = [
  'Unlimited jobs',
  'Your logo on every quote',
  'No Roomtally line in the footer',
  'A rate card for every kind of move',
];

function describePlan(status: PlanStatus, jobCount: number): string {
  if (status.kind === 'free' || status.kind === 'lapsed') {
    return jobCount > FREE_JOB_LIMIT
      ? `You are on Free · ${jobCount} jobs, limit ${FREE_JOB_LIMIT}`
      : `You are on Free · ${jobCount} of ${FREE_JOB_LIMIT} jobs used`;
  }
  const product = status.kind === 'lifetime' ? 'lifetime' : status.product;
  return product ? `Pro is active · ${PLANS[product].name}` : 'Pro is active';
}

export function Benefits({ status }: { status: PlanStatus }): ReactNode {
  const styles = useStyles();
  const jobCount = useAppSelector(selectJobCount);

  return (
    <View style={styles.panel}>
      <View style={CONTENT_COLUMN}>
        <AppText role="heading" variant="display" color="onHeader" align="center">
          Roomtally Pro
        </AppText>
        <AppText color="onHeaderSecondary" align="center">
          {describePlan(status, jobCount)}
        </AppText>
        <View style={styles.benefits}>
          {BENEFITS.map((benefit) => (
            <View key={benefit} style={styles.benefit}>
              <Icon name="check-circle" size={20} color="accent" />
              <AppText variant="label" color="onHeader" style={styles.text}>
                {benefit}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    paddingBottom: 20,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
    backgroundColor: colors.header,
  },
  benefits: { maxWidth: '100%', alignSelf: 'center', gap: SPACING.sm, marginTop: SPACING.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flexShrink: 1 },
}));
