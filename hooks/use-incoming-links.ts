import { useEffect, useEffectEvent } from 'react';

import { useDevice } from './use-device';

/** Calls `onLink` with the link that launched the app, and with each one that arrives later. */
export function useIncomingLinks(onLink: (url: string, isLaunchLink: boolean) => void): void {
  const { links } = useDevice();
  const handleLink = useEffectEvent(onLink);
  useEffect(() => {
    void links.getInitialUrl().then((url) => url && handleLink(url, true));
    return links.subscribe((url) => handleLink(url, false));
  }, [links]);
}
