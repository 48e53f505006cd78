import { createAuthorizedClient } from './authorized';
import { transport } from './connection';
import { signInKeeper } from './session';
import type { FileBody } from './transport';

export const { request, accessToken, renewAccessToken } = createAuthorizedClient(
  transport,
  signInKeeper,
);

/** Uploads an image and gives the URL to save in a profile, series or product. */
export const uploadImage = async (file: FileBody): Promise<string> =>
  (await request('uploadImage', { file })).url;
