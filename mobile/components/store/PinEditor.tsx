import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import type { Coordinate, MapViewport } from '@/adapters/map';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocationRequest } from '@/hooks/store/useLocationRequest';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { createStorePoint, getPinViewport, getTimeZoneViewport } from '@/utils/store/pin';

import { MapBody } from './MapBody';
import { OverlayScreen } from './OverlayScreen';

interface PinNoticeProps {
  hasPin: boolean;
  locationRequest: ReturnType<typeof useLocationRequest>;
}

function PinNotice({ hasPin, locationRequest }: PinNoticeProps): ReactNode {
  if (locationRequest.data === 'denied') {
    return (
      <Notice
        tone="amber"
        icon="slash"
        title={t('store.pin.deniedTitle')}
        message={t('store.pin.denied')}
        onPress={() => void Linking.openSettings()}
      />
    );
  }
  if (locationRequest.isError) {
    return <Notice tone="amber" icon="alert-circle" message={t('store.pin.unavailable')} />;
  }
  const message = t(hasPin ? 'store.pin.moveHint' : 'store.pin.placeHint');
  return <Notice tone="blue" icon="map-pin" message={message} />;
}

interface PinEditorProps {
  initialPin: Coordinate | null;
  /** Without a pin, the map opens on this time zone's city. */
  timeZoneId: string;
  onConfirm: (pin: Coordinate) => void;
  onClose: () => void;
}

export function PinEditor({
  initialPin,
  timeZoneId,
  onConfirm,
  onClose,
}: PinEditorProps): ReactNode {
  const [pin, setPin] = useState(initialPin);
  const [viewport, setViewport] = useState<MapViewport>(() =>
    initialPin ? getPinViewport(initialPin) : getTimeZoneViewport(timeZoneId),
  );
  const locationRequest = useLocationRequest();

  function movePin(coordinate: Coordinate): void {
    // A position that arrives later must not replace the user's own choice.
    locationRequest.reset();
    setPin(coordinate);
    if (!pin) {
      setViewport(getPinViewport(coordinate));
    }
  }

  function movePinToLocation(): void {
    locationRequest.mutate(undefined, {
      onSuccess(result) {
        if (result !== 'denied') {
          setPin(result);
          setViewport(getPinViewport(result));
        }
      },
    });
  }

  async function requestClose(): Promise<void> {
    const isUnchanged = pin?.lat === initialPin?.lat && pin?.lng === initialPin?.lng;
    if (isUnchanged || (await confirmDiscard())) {
      onClose();
    }
  }

  const footer = (
    <>
      <Button
        variant="outline"
        icon="crosshair"
        label={t('store.pin.useLocation')}
        isLoading={locationRequest.isPending}
        onPress={movePinToLocation}
      />
      <Button
        size="main"
        label={t('store.pin.confirm')}
        isDisabled={!pin}
        onPress={() => pin && onConfirm(pin)}
      />
    </>
  );
  return (
    <OverlayScreen title={t('store.pin.title')} onClose={requestClose}>
      <MapBody
        label={t('store.pin.map')}
        viewport={viewport}
        points={pin ? [{ ...createStorePoint(pin), onDragEnd: movePin }] : []}
        onPress={movePin}
        notice={<PinNotice hasPin={pin !== null} locationRequest={locationRequest} />}
        footer={footer}
      />
    </OverlayScreen>
  );
}
