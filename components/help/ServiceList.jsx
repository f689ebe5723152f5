import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { Badge } from '@/components/ui/indicators/Badge';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Text } from '@/components/ui/text/Text';
import { useOpenSupportLink } from '@/hooks/help/useOpenSupportLink';
import { formatHostname } from '@/lib/support';

function WebsiteLink({ service }) {
  const openSupportLink = useOpenSupportLink(service.url);
  return (
    <Touchable
      role="link"
      aria-label={`Open website: ${service.name}`}
      onPress={openSupportLink}
      className="-mb-2.5 flex-row items-center gap-2"
    >
      <Text weight="semibold" color="primary" className="shrink">
        Open website
      </Text>
      <Icon icon={ExternalLink} color="primary" size={16} />
    </Touchable>
  );
}

function WebsiteAddress({ service }) {
  return <Text weight="semibold">{formatHostname(service.url)}</Text>;
}

function ServiceRow({ service, hasLinks }) {
  const Website = hasLinks ? WebsiteLink : WebsiteAddress;
  const hasUnknownHours = !service.isAlwaysOpen && service.contacts.length > 0;
  return (
    <View className="gap-1 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text weight="semibold" className="shrink">
          {service.name}
        </Text>
        {service.isAlwaysOpen && <Badge hue="green" icon={Clock} label="Day and night" />}
        {hasUnknownHours && <Badge hue="amber" icon={Clock} label="Hours may vary" />}
      </View>
      {service.contacts.map((contact) => (
        <Text key={contact} variant="heading">
          {contact}
        </Text>
      ))}
      <Text color="muted-foreground">{service.description}</Text>
      {service.url && <Website service={service} />}
    </View>
  );
}

/** Phone numbers are always text. Websites are text too if `hasLinks` is false. */
export function ServiceList({ services, hasLinks = true }) {
  return (
    <RowGroup>
      {services.map((service) => (
        <ServiceRow key={service.id} service={service} hasLinks={hasLinks} />
      ))}
    </RowGroup>
  );
}
