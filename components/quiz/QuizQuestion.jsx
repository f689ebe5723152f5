import { useRef } from 'react';
import { View } from 'react-native';

import { CoverPanel } from '@/components/learn/CoverPanel';
import { QuizFeedback } from '@/components/quiz/QuizFeedback';
import { QuizOption } from '@/components/quiz/QuizOption';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Heading } from '@/components/ui/text/Heading';
import { useAppTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHapticPulse } from '@/hooks/useHapticPulse';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const OPTION_LETTERS = ['A', 'B', 'C', 'D'];

function getOptionStatus(optionIndex, selectedIndex, correctIndex) {
  if (selectedIndex === null) {
    return 'selectable';
  }
  if (optionIndex === correctIndex) {
    return 'correct';
  }
  return optionIndex === selectedIndex ? 'incorrect' : 'unselected';
}

/** `selectedIndex` is `null` until the question is answered. */
export function QuizQuestion({ question, selectedIndex, onSelect }) {
  const { guideId, prompt, options, correctIndex } = question;
  const { isMotionReduced } = useAppTheme();
  const isCompactLayout = useIsCompactLayout();
  const playHapticPulse = useHapticPulse();
  const scrollViewRef = useRef(null);
  useAnnouncement(prompt);

  function selectOption(optionIndex) {
    playHapticPulse();
    onSelect(optionIndex);
  }

  // Scrolling to the end instead would hide the start of feedback that is taller than the viewport.
  function scrollToFeedback({ nativeEvent }) {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  return (
    // An answer disables every option, so a keyboard can scroll only if the body takes focus itself.
    <ScrollBody ref={scrollViewRef} tabIndex={0}>
      {!isCompactLayout && (
        <CoverPanel guideId={guideId} coverHeight={104} className="rounded-card" />
      )}
      <Heading variant="heading" className="py-1.5">
        {prompt}
      </Heading>
      <View role="group" aria-label="Answers" className="gap-2">
        {options.map((text, index) => (
          <QuizOption
            key={text}
            letter={OPTION_LETTERS[index]}
            text={text}
            status={getOptionStatus(index, selectedIndex, correctIndex)}
            onPress={() => selectOption(index)}
          />
        ))}
      </View>
      {selectedIndex !== null && (
        <View onLayout={scrollToFeedback}>
          <QuizFeedback question={question} isCorrect={selectedIndex === correctIndex} />
        </View>
      )}
    </ScrollBody>
  );
}
