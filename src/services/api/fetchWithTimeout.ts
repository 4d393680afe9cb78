import { ApiError } from './ApiError';

/** Rejects with `timeout` or `offline`, unless the caller aborted `request`. */
export async function fetchWithTimeout(
  fetchRequest: typeof fetch,
  request: Request,
  timeoutMs: number
): Promise<Response> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  request.signal.addEventListener('abort', abort);
  try {
    return await fetchRequest(request, { signal: controller.signal });
  } catch (error) {
    if (request.signal.aborted) {
      throw error;
    }
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abort);
  }
}
