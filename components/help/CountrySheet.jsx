import { BottomSheet } from '@/components/ui/BottomSheet';
import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowLabel } from '@/components/ui/RowLabel';
import { Touchable } from '@/components/ui/Touchable';
import { SUPPORT_COUNTRIES } from '@/lib/support';

export function CountrySheet({ selectedCode, onSelect, onClose, container }) {
  function selectCountry(code) {
    onSelect(code);
    onClose();
  }

  return (
    <BottomSheet title="Where are you?" onClose={onClose} container={container}>
      <RowGroup role="radiogroup" aria-label="Country">
        {SUPPORT_COUNTRIES.map(({ code, name }) => (
          <Touchable
            key={code}
            role="radio"
            aria-checked={code === selectedCode}
            onPress={() => selectCountry(code)}
            className="flex-row items-center gap-3 px-4 py-3"
          >
            <RowLabel title={name} weight="medium" />
            <CheckIndicator isChecked={code === selectedCode} />
          </Touchable>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
