import { FatalErrorScreen } from '@/components/errors/FatalErrorScreen';

const NEWER_VERSION_TEXT = {
  title: 'Alcove needs an update',
  message:
    'Your things were saved by a newer Alcove. Update the app, then try again. Nothing has been deleted.',
};

const OPEN_FAILURE_TEXT = {
  title: 'Alcove couldn’t open',
  message:
    'Nothing has been deleted. Check that the phone has some free space, then try again. Restarting the phone can help too.',
};

export function DatabaseErrorScreen({ isFromNewerVersion, onRetry }) {
  const { title, message } = isFromNewerVersion ? NEWER_VERSION_TEXT : OPEN_FAILURE_TEXT;
  return <FatalErrorScreen title={title} message={message} onRetry={onRetry} />;
}
