import { KeyboardAvoidingView } from 'react-native';

import { BackButton } from '@/components/navigation/BackButton';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { goBack } from '@/components/navigation/routeActions';

/** The frame of a route: a header above `children`, which stay clear of the keyboard. */
export function Screen({
  title,
  headerLeft = <BackButton onPress={goBack} />,
  headerRight,
  children,
}) {
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need `padding`.
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <HeaderBar title={title} left={headerLeft} right={headerRight} />
      {children}
    </KeyboardAvoidingView>
  );
}
