import { BottomSheet } from '@/components/ui/overlays/BottomSheet';
import { RadioRow } from '@/components/ui/rows/RadioRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { RowLabel } from '@/components/ui/rows/RowLabel';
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
          <RadioRow
            key={code}
            isSelected={code === selectedCode}
            onPress={() => selectCountry(code)}
          >
            <RowLabel title={name} weight="medium" />
          </RadioRow>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
