import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import { BottomSheet } from '@/components/ui/overlays/BottomSheet';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { SwitchRow } from '@/components/ui/rows/SwitchRow';
import { Footnote } from '@/components/ui/text/Footnote';

/** The switches are in a sheet, so that one accidental press cannot reveal the notes. */
export function SummaryOptions({ options, hasQuestions, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon={Eye}
        hue="teal"
        title="Choose what to show"
        subtitle={options.includesNotes ? 'Your notes are showing' : 'Your notes are hidden'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title="What to show" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {hasQuestions && (
              <SwitchRow
                title="My questions"
                subtitle="The ones for a nurse or doctor"
                value={options.includesQuestions}
                onValueChange={(includesQuestions) => onChange({ ...options, includesQuestions })}
              />
            )}
            <SwitchRow
              title="My notes"
              subtitle="What you wrote in the Tracker"
              value={options.includesNotes}
              onValueChange={(includesNotes) => onChange({ ...options, includesNotes })}
            />
          </RowGroup>
          <Footnote>
            The screen and the PDF show the same things. Your feelings and nickname are never in
            them.
          </Footnote>
        </BottomSheet>
      )}
    </>
  );
}
