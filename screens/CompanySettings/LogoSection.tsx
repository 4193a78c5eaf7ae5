import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Pill } from '@/components/common/Pill';
import { Section } from '@/components/common/Section';
import { TextButton } from '@/components/common/TextButton';
import { SPACING } from '@/components/theme';
import { useAccess } from '@/hooks/useAccess';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useLogoUri } from '@/hooks/useLogoUri';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/tables';
import { pickLogo, removeLogo } from '@/redux/thunks/logo';

import { LogoTile } from './LogoTile';

function describeLogo(hasLogo: boolean, printsLogo: boolean): string {
  if (printsLogo) {
    return hasLogo ? 'Printed at the top of every quote.' : 'Choose a photo and crop it square.';
  }
  return hasLogo
    ? 'Your logo is kept, and prints again with Pro.'
    : 'Pro prints your logo at the top of every quote.';
}

export function LogoSection({ onUpgrade }: { onUpgrade(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const { printsLogo } = useAccess();
  const logoUri = useLogoUri();
  const hasLogo = useAppSelector((state) => selectSettings(state).logoFileName !== null);
  const [chooseLogo, isChoosing] = useExclusiveAction(() => dispatch(pickLogo()));
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Section title="Logo" action={!printsLogo && <Pill label="Pro" tone="warning" icon="lock" />}>
      <Card>
        <View style={styles.row}>
          <LogoTile logoUri={logoUri} />
          <AppText color="textSecondary" style={styles.text}>
            {describeLogo(hasLogo, printsLogo)}
          </AppText>
        </View>
        <Button
          variant="secondary"
          icon="image-outline"
          label={hasLogo ? 'Change logo' : 'Add logo'}
          isBusy={isChoosing}
          onPress={printsLogo ? chooseLogo : onUpgrade}
        />
        {hasLogo && (
          <TextButton
            label="Remove logo"
            color="danger"
            isDisabled={isChoosing}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title="Remove your logo?"
          message="Quotes will print without it. The picture stays in your photos."
          icon="image-remove"
          confirmLabel="Remove logo"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            void dispatch(removeLogo());
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
