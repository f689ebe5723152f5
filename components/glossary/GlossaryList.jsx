import { useState } from 'react';
import { View } from 'react-native';

import { GlossaryCard } from '@/components/glossary/GlossaryCard';
import { ScreenToolbar } from '@/components/navigation/ScreenToolbar';
import { ChipBar } from '@/components/ui/inputs/ChipBar';
import { ListBody } from '@/components/ui/layout/ListBody';
import { Text } from '@/components/ui/text/Text';
import glossary from '@/content/glossary.json';

function getInitial(entry) {
  return entry.term[0];
}

const ALL_LETTERS = 'all';
const LETTER_LABELS = {
  [ALL_LETTERS]: 'A to Z',
  ...Object.fromEntries(glossary.map(getInitial).map((letter) => [letter, letter])),
};

function LetterDivider({ letter }) {
  return (
    <View className="flex-row items-center gap-3 pb-2.5 pt-1">
      <View className="min-w-9 items-center rounded-b-lg rounded-t-[18px] bg-teal-surface px-2 pb-1.5 pt-2">
        <Text variant="heading" color="teal">
          {letter}
        </Text>
      </View>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}

/** Every entry from A to Z, with a letter filter. The optional `pinnedEntry` precedes the full list. */
export function GlossaryList({ pinnedEntry }) {
  const [letter, setLetter] = useState(ALL_LETTERS);
  const isFiltered = letter !== ALL_LETTERS;
  const entries = isFiltered ? glossary.filter((entry) => getInitial(entry) === letter) : glossary;

  function renderEntry({ item: entry, index }) {
    const isLetterStart = index === 0 || getInitial(entry) !== getInitial(entries[index - 1]);
    return (
      <>
        {isLetterStart && <LetterDivider letter={getInitial(entry)} />}
        <GlossaryCard entry={entry} />
      </>
    );
  }

  return (
    <>
      <ScreenToolbar>
        <ChipBar label="First letter" labels={LETTER_LABELS} value={letter} onChange={setLetter} />
      </ScreenToolbar>
      {/* The key resets the scroll position when the filter changes. */}
      <ListBody
        key={letter}
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={4}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          pinnedEntry && !isFiltered ? <GlossaryCard entry={pinnedEntry} hue="teal" /> : null
        }
      />
    </>
  );
}
