import type { AiFeature } from '@dayfern/core/domain/planLimits';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../store/runtime';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { createCompanionRequest, type FetchReply, type RequestState } from './companionRequest';

export type RequestHandle<Reply> = RequestState<Reply> & { start: () => void; cancel: () => void };

/** One request at a time. It is cancelled on unmount and when the device's data is erased. */
export function useCompanionRequest<Reply>(
  feature: AiFeature,
  fetchReply: FetchReply<Reply>,
): RequestHandle<Reply> {
  const runtime = useRuntime();
  const request = useMemo(
    () => createCompanionRequest<Reply>(runtime, feature),
    [runtime, feature],
  );
  const start = useCallback(() => void request.start(fetchReply), [request, fetchReply]);

  useEffect(() => request.cancel, [request]);
  useEffect(() => runtime.database.subscribeToErase(request.cancel), [runtime, request]);

  return { ...useStore(request.state), start, cancel: request.cancel };
}

/** Starts when the enclosing sheet opens, and closes that sheet if the request is cancelled. */
export function useSheetRequest<Reply>(
  feature: AiFeature,
  fetchReply: FetchReply<Reply>,
): RequestHandle<Reply> {
  const closeSheet = useCloseSheet();
  const request = useCompanionRequest(feature, fetchReply);
  const startRequest = useEffectEvent(request.start);

  useEffect(() => startRequest(), []);
  useEffect(() => {
    if (request.status === 'cancelled') closeSheet();
  }, [request.status, closeSheet]);

  return request;
}
