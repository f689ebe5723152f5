import * as Accordion from '@rn-primitives/accordion';
import Heart from 'lucide-react-native/icons/heart';
import { useMemo, useState } from 'react';

import { DefinitionSheet } from '@/components/glossary/DefinitionSheet';
import { GlossaryLink } from '@/components/glossary/GlossaryLink';
import { GuideSection } from '@/components/guides/GuideSection';
import { WarningSigns } from '@/components/guides/WarningSigns';
import { GradientCard } from '@/components/ui/cards/GradientCard';
import { IconHeading } from '@/components/ui/text/IconHeading';
import { Text } from '@/components/ui/text/Text';
import glossary from '@/content/glossary.json';
import { linkGlossaryTerms } from '@/lib/learn/glossaryLinks';
import { getGuideTexts } from '@/lib/learn/guideText';

const TRUNCATED_SECTION_COUNT = 2;

function ReassuranceCard({ children }) {
  return (
    <GradientCard hues={['green', 'teal']} className="gap-2">
      <IconHeading color="green" icon={Heart} title="Reassurance" />
      <Text variant="reading">{children}</Text>
    </GradientCard>
  );
}

/** The text of a guide, with its glossary links. With `isTruncated`, it stops after two sections. */
export function GuideArticle({ guide, isTruncated }) {
  const [selectedEntry, setSelectedEntry] = useState(null);
  const segmentsByText = useMemo(() => linkGlossaryTerms(getGuideTexts(guide), glossary), [guide]);
  const sections = isTruncated ? guide.sections.slice(0, TRUNCATED_SECTION_COUNT) : guide.sections;

  function renderText(fullText) {
    return segmentsByText
      .get(fullText)
      .map(({ text, entry }) =>
        entry ? (
          <GlossaryLink key={entry.id} text={text} onPress={() => setSelectedEntry(entry)} />
        ) : (
          text
        ),
      );
  }

  return (
    <>
      <ReassuranceCard>{renderText(guide.reassurance)}</ReassuranceCard>
      <Accordion.Root
        type="multiple"
        defaultValue={guide.sections.map((section) => section.heading)}
        className="gap-2.5"
      >
        {sections.map((section) => (
          <GuideSection key={section.heading} section={section} renderText={renderText} />
        ))}
      </Accordion.Root>
      {!isTruncated && <WarningSigns guide={guide} renderText={renderText} />}
      {selectedEntry && (
        <DefinitionSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </>
  );
}
