import {useEffect, useState} from 'react';

import type {Services} from '@/shared/services/Services';

import {loadAppStores, type AppStores} from './loadAppStores';

interface LaunchResult {
  appStores?: AppStores;
  hasFailed?: boolean;
}

/** Loads local data, then hides the splash screen. It never waits for a network. */
export function useLaunch(
  services: Services,
): LaunchResult & {retryLaunch(): void} {
  const [result, setResult] = useState<LaunchResult>();

  useEffect(() => {
    if (result) {
      services.splash.hide();
    } else {
      loadAppStores(services).then(
        appStores => setResult({appStores}),
        () => setResult({hasFailed: true}),
      );
    }
  }, [services, result]);

  return {...result, retryLaunch: () => setResult(undefined)};
}
