import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import type { ScreenProps } from '@/types/navigation';

import { LEGAL_PAGES } from './legalPages';

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>): ReactNode {
  const { title, sections } = LEGAL_PAGES[route.params.page];

  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScreenBody>
        {sections.map(([heading, text]) => (
          <Section key={heading} title={heading}>
            <Card>
              <AppText>{text}</AppText>
            </Card>
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
