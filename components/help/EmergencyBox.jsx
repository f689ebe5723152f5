import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { Card } from '@/components/ui/cards/Card';
import { Icon } from '@/components/ui/icons/Icon';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { useHelpCountry } from '@/hooks/help/useHelpCountry';

const TEXT_COLOR = 'primary-foreground';
const DEFAULT_ADVICE = 'Tell an adult you trust too, if one is near. Alcove can’t call for you.';

// The country is always shown: 111 is for emergencies in New Zealand, but not in Britain.
function EmergencyNumber({ country }) {
  return (
    <View className="gap-1">
      <View
        accessible
        role="group"
        aria-label={`Call ${country.emergencyNumber} in ${country.name}`}
        className="flex-row flex-wrap items-center justify-between gap-x-3"
      >
        <Text variant="display" color={TEXT_COLOR} className="shrink">
          Call {country.emergencyNumber}
        </Text>
        <View className="shrink flex-row items-center gap-1">
          <Icon icon={MapPin} color={TEXT_COLOR} size={16} />
          <Text weight="semibold" color={TEXT_COLOR} className="shrink">
            {country.name}
          </Text>
        </View>
      </View>
      {country.emergencyNote && (
        <Text weight="semibold" color={TEXT_COLOR}>
          {country.emergencyNote}
        </Text>
      )}
    </View>
  );
}

/** Shows the emergency number as text. `countryCode` overrides the help country. */
export function EmergencyBox({ countryCode, advice = DEFAULT_ADVICE }) {
  const country = useHelpCountry(countryCode);
  return (
    <Card className="gap-1 bg-destructive">
      <Heading variant="reading" color={TEXT_COLOR}>
        Contact local emergency services
      </Heading>
      {country.emergencyNumber ? (
        <EmergencyNumber country={country} />
      ) : (
        <Text variant="title" color={TEXT_COLOR}>
          Call the emergency number where you are
        </Text>
      )}
      <Text color={TEXT_COLOR}>{advice}</Text>
    </Card>
  );
}
