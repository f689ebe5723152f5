import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { IconButton } from '@/components/ui/buttons/IconButton';

export function BackButton({ onPress }) {
  return <IconButton label="Back" icon={ChevronLeft} size={26} onPress={onPress} />;
}
