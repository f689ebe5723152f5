import { RadioSheet } from '@/components/ui/overlays/RadioSheet';
import { RowLabel } from '@/components/ui/rows/RowLabel';
import { SUPPORT_COUNTRIES } from '@/lib/support';

const COUNTRY_OPTIONS = SUPPORT_COUNTRIES.map(({ code, name }) => ({
  value: code,
  content: <RowLabel title={name} weight="medium" />,
}));

/** Other props go to RadioSheet. */
export function CountrySheet({ selectedCode, ...props }) {
  return (
    <RadioSheet
      title="Where are you?"
      label="Country"
      options={COUNTRY_OPTIONS}
      selectedValue={selectedCode}
      {...props}
    />
  );
}
