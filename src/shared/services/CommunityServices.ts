import type {CommunityApi} from '@/shared/api/createCommunityApi';
import type {CommunitySocket} from '@/shared/api/createCommunitySocket';
import type {GeoPoint} from '@/shared/lib/geography';

/** Holds one secret, outside the app's own storage and its backups. */
export interface TokenStorage {
  read(): Promise<string | undefined>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export type LocationFailure = 'denied' | 'unavailable';

export type LocationResult =
  {status: 'found'; position: GeoPoint} | {status: LocationFailure};

export interface LocationProvider {
  /** Never prompts the user. */
  hasPermission(): Promise<boolean>;
  /** Prompts for permission when the system allows it. Never rejects. */
  getPosition(): Promise<LocationResult>;
}

export interface CommunityServices {
  communityApi: CommunityApi;
  communitySocket: CommunitySocket;
  tokenStorage: TokenStorage;
  location: LocationProvider;
}
