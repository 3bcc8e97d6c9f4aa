import {
  API_ERROR_MESSAGES,
  ApiError,
  type ApiErrorKind,
} from '@/shared/api/ApiError';
import type {CommunityApi} from '@/shared/api/createCommunityApi';
import type {
  CommunityLayout,
  LayoutPin,
  SearchBounds,
} from '@/shared/api/types';
import {createSeededRandom} from '@/shared/lib/createSeededRandom';
import {isWithinBounds} from '@/shared/lib/geography';

import {
  createSampleLayout,
  createSampleLayouts,
  SAMPLE_PHOTO_URL,
  SAMPLE_SESSION,
} from '../scenarios/sampleLayouts';
import {SAMPLE_NOW} from './createFakeClock';
import {
  createModeControl,
  SLOW_RESPONSE_MS,
  waitForDelay,
  type ModeControl,
} from './ModeControl';

/** Any other code is incorrect. */
export const SAMPLE_CODES = {
  valid: '123456',
  expired: '111111',
  exhausted: '999999',
};

const CODE_FAILURES: Record<string, ApiErrorKind | undefined> = {
  [SAMPLE_CODES.expired]: 'codeExpired',
  [SAMPLE_CODES.exhausted]: 'tooManyAttempts',
};

type Mode = 'working' | 'crowded' | 'slow' | ApiErrorKind;

export interface FakeCommunityApi extends CommunityApi {
  mode: ModeControl<Mode>;
  layoutsById: Map<string, CommunityLayout>;
}

function createCrowdedPins({
  minLat,
  minLon,
  maxLat,
  maxLon,
}: SearchBounds): LayoutPin[] {
  const getRandom = createSeededRandom(2027);
  return Array.from({length: 50}, (_, index) =>
    createSampleLayout([
      `Branch ${index + 1}`,
      'Sample area',
      minLat + getRandom() * (maxLat - minLat),
      minLon + getRandom() * (maxLon - minLon),
    ]),
  );
}

/** An in-memory server that starts with the sample layouts and has one account. */
export function createFakeCommunityApi(): FakeCommunityApi {
  const errorKinds = Object.keys(API_ERROR_MESSAGES) as ApiErrorKind[];
  const mode = createModeControl<Mode>([
    'working',
    'crowded',
    'slow',
    ...errorKinds,
  ]);
  const layoutsById = new Map(
    createSampleLayouts().map(layout => [layout.recordId, layout]),
  );
  const {authorId, token} = SAMPLE_SESSION;

  async function simulateRequest<Result>(
    handleRequest: () => Result,
  ): Promise<Result> {
    const currentMode = mode.get();
    if (currentMode === 'slow') {
      await waitForDelay(SLOW_RESPONSE_MS);
    } else if (currentMode !== 'working' && currentMode !== 'crowded') {
      throw new ApiError(currentMode);
    }
    return handleRequest();
  }

  function getLayout(recordId: string): CommunityLayout {
    const layout = layoutsById.get(recordId);
    if (!layout) {
      throw new ApiError('notFound');
    }
    return layout;
  }

  function saveLayout(layout: CommunityLayout): CommunityLayout {
    layoutsById.set(layout.recordId, layout);
    return layout;
  }

  function changeLayout(
    recordId: string,
    changes: Partial<CommunityLayout>,
  ): Promise<CommunityLayout> {
    return simulateRequest(() =>
      saveLayout({...getLayout(recordId), ...changes}),
    );
  }

  function getOwnLayouts(): CommunityLayout[] {
    return [...layoutsById.values()].filter(
      layout => layout.authorId === authorId,
    );
  }

  return {
    mode,
    layoutsById,
    requestCode: () => simulateRequest(() => {}),
    createToken: ({code}) =>
      simulateRequest(() => {
        if (code !== SAMPLE_CODES.valid) {
          throw new ApiError(CODE_FAILURES[code] ?? 'codeIncorrect');
        }
        return {authorId, token, expiresAt: '2099-01-01T00:00:00Z'};
      }),
    revokeToken: () => simulateRequest(() => {}),
    listOwnLayouts: () =>
      simulateRequest(() =>
        getOwnLayouts().map(layout => ({...layout, isHidden: false})),
      ),
    deleteAccount: () =>
      simulateRequest(() =>
        getOwnLayouts().forEach(({recordId}) => layoutsById.delete(recordId)),
      ),
    searchPins: bounds =>
      simulateRequest(() => {
        const hasMore = mode.get() === 'crowded';
        const layouts = hasMore
          ? createCrowdedPins(bounds)
          : [...layoutsById.values()].filter(layout =>
              isWithinBounds(layout, bounds),
            );
        return {layouts, hasMore};
      }),
    getLayout: recordId => simulateRequest(() => getLayout(recordId)),
    publishLayout: (_token, input, idempotencyKey) =>
      simulateRequest(() =>
        saveLayout({
          ...input,
          recordId: idempotencyKey,
          authorId,
          publishedAt: SAMPLE_NOW,
        }),
      ),
    updateLayout: (_token, recordId, input) => changeLayout(recordId, input),
    async unpublishLayout(_token, recordId) {
      await simulateRequest(() =>
        layoutsById.delete(getLayout(recordId).recordId),
      );
    },
    reportLayout: () => simulateRequest(() => {}),
    uploadPhoto: (_token, recordId) =>
      changeLayout(recordId, {photoUrl: SAMPLE_PHOTO_URL}),
    async deletePhoto(_token, recordId) {
      await changeLayout(recordId, {photoUrl: undefined});
    },
  };
}
