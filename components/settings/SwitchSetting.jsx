import { IconTile } from '@/components/ui/icons/IconTile';
import { SwitchRow } from '@/components/ui/rows/SwitchRow';
import { useSetting } from '@/hooks/settings/useSetting';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/** A switch for the boolean setting `name`. */
export function SwitchSetting({ name, icon, hue, title, subtitle }) {
  const [value, saveValue] = useSetting(name);
  const isCompactLayout = useIsCompactLayout();
  return (
    <SwitchRow
      leading={isCompactLayout ? null : <IconTile icon={icon} hue={hue} />}
      title={title}
      subtitle={subtitle}
      value={value}
      onValueChange={saveValue}
    />
  );
}
