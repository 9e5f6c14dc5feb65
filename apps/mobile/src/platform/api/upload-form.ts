import { ApiError } from './api-error';
import { getAuthorizationHeaders, resolveServerUrl } from './connection';
import { createNetworkError, isErrorBody, WRITE_TIMEOUT_MS } from './send-request';

/** Posts a multipart form through XMLHttpRequest, because fetch reports no upload progress. Throws an ApiError. */
export function uploadForm(
  path: string,
  form: FormData,
  onProgress: (fraction: number) => void,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', resolveServerUrl(path));
    for (const [name, value] of Object.entries(getAuthorizationHeaders()))
      request.setRequestHeader(name, value);
    request.withCredentials = true;
    request.responseType = 'json';
    request.timeout = WRITE_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = () => {
      const body: unknown = request.response;
      if (request.status === 200 && body) resolve(body);
      else if (isErrorBody(body)) reject(new ApiError(body));
      else reject(createNetworkError(new Error(`Upload ended with HTTP status ${request.status}`)));
    };
    request.send(form);
  });
}
