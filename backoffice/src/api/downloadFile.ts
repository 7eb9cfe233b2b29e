import type {RouteDefinition} from '@michikusa/core/contract/route';
import type {UntypedRequest} from '@michikusa/core/contract/routeClient';
import {fetchBlob} from './client';

const FILE_NAME_PARAMETER = /filename(?:="|\*=UTF-8'')([^"]+)/;

/** Saves the reply under the server's file name. Unlike a link, it rejects on failure and saves no partial file. */
export async function downloadFile(
  route: RouteDefinition,
  request: UntypedRequest,
): Promise<void> {
  const {data, headers} = await fetchBlob(route, request);
  const encodedName = FILE_NAME_PARAMETER.exec(
    headers['content-disposition'],
  )?.[1];
  const link = document.createElement('a');
  link.download = decodeURIComponent(encodedName ?? '');
  link.href = URL.createObjectURL(data);
  link.click();
  URL.revokeObjectURL(link.href);
}
