import { strToU8 } from 'fflate';
import { MAX_PLAN_BYTES, type SharedPlan } from '../domain/sharedPlan';
import { type CallApi, REQUEST_TIMEOUT_MS } from './apiClient';
import { ApiError } from './apiError';

/** 160 kbit/s: one bar of signal at camp. */
const MIN_TRANSFER_BYTES_PER_MS = 20;

function getTransferTimeoutMs(sizeBytes: number): number {
  return REQUEST_TIMEOUT_MS + sizeBytes / MIN_TRANSFER_BYTES_PER_MS;
}

/**
 * The body is text because no `FormData` file part works everywhere: React Native's takes only a
 * `uri`, which Expo's `fetch` and browsers do not read. Each of them sends a string as UTF-8.
 */
function formatMultipartBody(name: string, gpx: string, boundary: string): string {
  return [
    `--${boundary}`,
    'Content-Disposition: form-data; name="name"',
    '',
    name,
    `--${boundary}`,
    'Content-Disposition: form-data; name="file"; filename="plan.gpx"',
    'Content-Type: application/gpx+xml',
    '',
    gpx,
    `--${boundary}--`,
    '',
  ].join('\r\n');
}

interface PlanUpload {
  groupId: string;
  name: string;
  gpx: string;
  /** Random, so that neither `name` nor `gpx` contains it. */
  boundary: string;
}

export async function uploadPlan(
  callApi: CallApi,
  { groupId, name, gpx, boundary }: PlanUpload,
): Promise<SharedPlan> {
  const sizeBytes = strToU8(gpx).length;
  if (sizeBytes > MAX_PLAN_BYTES) {
    throw new ApiError('payload_too_large');
  }
  return callApi(
    api =>
      api.POST('/groups/{groupId}/plans', {
        params: { path: { groupId } },
        headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
        body: { name, file: gpx },
        bodySerializer: body => formatMultipartBody(body.name, body.file, boundary),
      }),
    { timeoutMs: getTransferTimeoutMs(sizeBytes) },
  );
}

export async function downloadPlan(callApi: CallApi, plan: SharedPlan): Promise<Uint8Array> {
  const params = { path: { groupId: plan.groupId, planId: plan.id } };
  const buffer = await callApi(
    api => api.GET('/groups/{groupId}/plans/{planId}/file', { params, parseAs: 'arrayBuffer' }),
    { timeoutMs: getTransferTimeoutMs(plan.sizeBytes) },
  );
  return new Uint8Array(buffer);
}
