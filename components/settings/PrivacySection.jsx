import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { DeleteAllDialog } from '@/components/data/DeleteAllDialog';
import { Section } from '@/components/ui/layout/Section';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { useSettingsStore } from '@/stores/settingsStore';

export function PrivacySection() {
  const isLockEnabled = useSettingsStore((settings) => settings.lockEnabled);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <Section title="Privacy and your data">
      <RowGroup>
        <MenuRow
          icon={LockKeyhole}
          hue="blue"
          title="App lock"
          subtitle={isLockEnabled ? 'On' : 'Off'}
          onPress={() => router.navigate('/settings/lock')}
        />
        <MenuRow
          icon={Share}
          hue="green"
          title="Export data"
          subtitle="Save a copy as a file"
          onPress={() => router.navigate('/settings/export')}
        />
        <MenuRow
          icon={ArchiveRestore}
          hue="amber"
          title="Restore"
          subtitle="Bring back a saved copy"
          onPress={() => router.navigate('/restore')}
        />
        <MenuRow
          icon={Trash}
          hue="orange"
          title="Delete all data"
          subtitle="Erase everything and start again"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </RowGroup>
      {isDeleteDialogOpen && <DeleteAllDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </Section>
  );
}
