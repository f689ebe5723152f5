import Constants from 'expo-constants';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';

import { AppIcon } from '@/components/illustrations/AppIcon';
import { SourceList } from '@/components/learn/SourceList';
import { Screen } from '@/components/navigation/Screen';
import { StorageSummary } from '@/components/settings/StorageSummary';
import { Button } from '@/components/ui/buttons/Button';
import { Callout } from '@/components/ui/cards/Callout';
import { GradientCard } from '@/components/ui/cards/GradientCard';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Section } from '@/components/ui/layout/Section';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import SOURCES from '@/content/sources.json';

function AppVersionCard() {
  return (
    <GradientCard hues={['blue', 'purple']} className="items-center py-5">
      <AppIcon size={64} />
      <Heading variant="title" className="mt-2">
        Alcove
      </Heading>
      <Text className="text-center">A quiet place for growing up</Text>
      <Text variant="caption" color="muted-foreground" className="mt-1">
        Version {Constants.expoConfig.version}
      </Text>
    </GradientCard>
  );
}

function SourcesSection() {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section title="Where the facts come from">
      <Callout hue="amber" icon={Stethoscope} title="Not checked by a doctor">
        <Text>
          The facts come from public health pages, such as those of the NHS and the American Academy
          of Pediatrics. No doctor, nurse or other clinician has reviewed what Alcove says.
        </Text>
      </Callout>
      <Button
        variant="secondary"
        label={isExpanded ? 'Hide sources' : 'Show all sources'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <SourceList sourceIds={SOURCES.map(({ id }) => id)} />}
    </Section>
  );
}

export default function AboutRoute() {
  return (
    <Screen title="About">
      <ScrollBody>
        <AppVersionCard />
        <Section title="What is stored, and where">
          <StorageSummary />
        </Section>
        <SourcesSection />
      </ScrollBody>
    </Screen>
  );
}
