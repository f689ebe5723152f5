import Trash from 'lucide-react-native/icons/trash';

import { Button } from '@/components/ui/buttons/Button';
import { useDeleteAction } from '@/hooks/useDeleteAction';

export function DeleteButton({ label, onDelete, onDeleted, ...messages }) {
  const confirmAndDelete = useDeleteAction({
    ...messages,
    onDelete: () => onDelete().then(onDeleted),
  });
  return (
    <Button variant="destructive-secondary" icon={Trash} label={label} onPress={confirmAndDelete} />
  );
}
