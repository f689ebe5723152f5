import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';

import { CheckerRow } from '@/components/checker/CheckerRow';
import { openGlossaryEntry, openGuide, openMyth } from '@/components/navigation/routeActions';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { findCheckerItem } from '@/content/checker';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const RESULT_TYPES = {
  guide: {
    caption: 'Guide',
    icon: BookOpen,
    hue: 'blue',
    openResult: openGuide,
  },
  myth: {
    // The title is a false statement, so the row must say so.
    caption: 'Myth · This isn’t true',
    icon: Layers,
    hue: 'orange',
    openResult: openMyth,
  },
  glossary: {
    caption: 'Glossary word',
    icon: BookA,
    hue: 'teal',
    openResult: openGlossaryEntry,
  },
};

export function SearchResultRow({ result }) {
  const isCompactLayout = useIsCompactLayout();
  if (result.type === 'checker') {
    return <CheckerRow item={findCheckerItem(result.id)} caption="Is it normal?" />;
  }

  const { caption, icon, hue, openResult } = RESULT_TYPES[result.type];
  return (
    <MenuRow
      icon={isCompactLayout ? null : icon}
      hue={hue}
      title={result.title}
      subtitle={caption}
      onPress={() => openResult(result.id)}
    />
  );
}
