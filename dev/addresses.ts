import { ADDRESSES_KEY } from './storageKeys';

export interface PreviewAddresses {
  serverUrl: string;
  printServiceUrl: string;
}

/** `npm run dev` passes the addresses to Metro. Journeys store theirs, to share one bundle. */
export function getAddresses(): PreviewAddresses {
  const json = localStorage.getItem(ADDRESSES_KEY);
  if (json) return JSON.parse(json) as PreviewAddresses;
  return {
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    printServiceUrl: process.env.EXPO_PUBLIC_PRINT_SERVICE_URL ?? '',
  };
}
