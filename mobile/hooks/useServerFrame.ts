import type { ServerFrame } from '@jaras/api-client';
import { useEffect, useEffectEvent } from 'react';

import { subscribeToFrames } from '@/services/realtime';

type FrameDataByType = { [Frame in ServerFrame as Frame['type']]: Frame['data'] };

/** Calls `handler` for each frame of `type`. Frames arrive for all of the user's stores. */
export function useServerFrame<Type extends keyof FrameDataByType>(
  type: Type,
  handler: (data: FrameDataByType[Type]) => void,
): void {
  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    if (frame.type === type) {
      handler(frame.data as FrameDataByType[Type]);
    }
  });
  useEffect(() => subscribeToFrames((frame) => handleFrame(frame)), []);
}
