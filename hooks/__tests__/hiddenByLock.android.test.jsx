import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { HiddenByLockContext } from '@/context/HiddenByLockContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { installDeviceEvents, pressHardwareBack } from '@/test/deviceEvents';

function BackListener({ onBack }) {
  useHardwareBack(onBack);
  return null;
}

function Announcer({ message }) {
  useAnnouncement(message);
  return null;
}

describe('useHardwareBack behind the lock screen', () => {
  it('skips a hidden listener that registered after the lock screen’s', async () => {
    const onLockScreenBack = jest.fn();
    const onRouteBack = jest.fn();
    installDeviceEvents();
    render(
      <>
        <BackListener onBack={onLockScreenBack} />
        <HiddenByLockContext value>
          <BackListener onBack={onRouteBack} />
        </HiddenByLockContext>
      </>,
    );

    await pressHardwareBack();

    expect(onLockScreenBack).toHaveBeenCalledTimes(1);
    expect(onRouteBack).not.toHaveBeenCalled();
  });
});

describe('useAnnouncement behind the lock screen', () => {
  function buildAnnouncer({ isHidden }) {
    return (
      <HiddenByLockContext value={isHidden}>
        <Announcer message="Couldn’t read that file" />
      </HiddenByLockContext>
    );
  }

  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

  it('announces nothing', () => {
    render(buildAnnouncer({ isHidden: true }));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('announces its message on unlock', () => {
    render(buildAnnouncer({ isHidden: true }));

    screen.rerender(buildAnnouncer({ isHidden: false }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Couldn’t read that file',
    );
  });
});
