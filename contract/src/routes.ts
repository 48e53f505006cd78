import type * as yup from 'yup';

import * as input from './schemas/inputs';
import * as reply from './schemas/resources';

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every parameter is a uuid, except `:genre`. */
  path: string;
  access: 'anyone' | 'user' | 'reviewer';
  summary: string;
  query?: yup.Schema;
  body?: yup.Schema;
  /** The body is a file's bytes, sent with its content type. */
  fileBody?: true;
  /** Without one, the reply is 204. */
  reply?: yup.Schema;
  /** The reply is 201. */
  creates?: true;
}

/** The JSON API. The server's handlers, the app's client and the OpenAPI document all read it. */
export const routes = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'anyone',
    summary: 'Check that the server and its database answer',
    reply: reply.health,
  },

  sendCode: {
    method: 'POST',
    path: '/auth/otp',
    access: 'anyone',
    summary: 'Send a one-time code',
    body: input.otpInput,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'anyone',
    summary: 'Sign in with a code',
    body: input.verifyInput,
    reply: reply.signIn,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'anyone',
    summary: 'Exchange a refresh token for new tokens',
    body: input.refreshInput,
    reply: reply.tokens,
  },
  logOut: { method: 'POST', path: '/auth/logout', access: 'user', summary: 'End this sign-in' },

  getProfile: {
    method: 'GET',
    path: '/me/profile',
    access: 'user',
    summary: 'Read your profile',
    reply: reply.profile,
  },
  saveProfile: {
    method: 'PUT',
    path: '/me/profile',
    access: 'user',
    summary: 'Change the profile fields that are sent',
    body: input.profileInput,
    reply: reply.profile,
  },
  getDeletionSummary: {
    method: 'GET',
    path: '/me/deletion-summary',
    access: 'user',
    summary: 'Count what deleting your account removes',
    reply: reply.deletionSummary,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'user',
    summary: 'Delete your account; repeating it gives 204',
  },

  getCatalog: {
    method: 'GET',
    path: '/catalog',
    access: 'user',
    summary: 'List the newest approved series of each genre',
    reply: reply.catalog,
  },
  listGenre: {
    method: 'GET',
    path: '/catalog/:genre',
    access: 'user',
    summary: 'List a genre’s approved series',
    query: input.pageQuery,
    reply: reply.seriesCardPage,
  },
  listContinueWatching: {
    method: 'GET',
    path: '/me/continue-watching',
    access: 'user',
    summary: 'List unfinished series, each with the episode to open',
    reply: reply.continuePage,
  },
  getSeries: {
    method: 'GET',
    path: '/series/:id',
    access: 'user',
    summary: 'Read a series with all that the player needs',
    reply: reply.seriesDetail,
  },

  saveProgress: {
    method: 'PUT',
    path: '/progress',
    access: 'user',
    summary: 'Save positions; the latest updatedAt wins',
    body: input.progressBatch,
  },
  listFavorites: {
    method: 'GET',
    path: '/favorites',
    access: 'user',
    summary: 'List your favorites',
    query: input.pageQuery,
    reply: reply.favoritePage,
  },
  saveFavorites: {
    method: 'PUT',
    path: '/favorites',
    access: 'user',
    summary: 'Add and remove favorites; the latest updatedAt wins',
    body: input.favoriteBatch,
  },
  recordEvents: {
    method: 'POST',
    path: '/events',
    access: 'user',
    summary: 'Record views, plays and cue clicks; an id counts once',
    body: input.eventBatch,
  },

  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary: 'List your inbox, newest first',
    query: input.pageQuery,
    reply: reply.notificationPage,
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'user',
    summary: 'Mark inbox items as read',
    body: input.readBatch,
  },

  listOwnSeries: {
    method: 'GET',
    path: '/me/series',
    access: 'user',
    summary: 'List your series in every status',
    query: input.pageQuery,
    reply: reply.seriesPage,
  },
  createSeries: {
    method: 'POST',
    path: '/series',
    access: 'user',
    summary: 'Create a draft series',
    body: input.seriesInput,
    reply: reply.seriesDetail,
    creates: true,
  },
  changeSeries: {
    method: 'PATCH',
    path: '/series/:id',
    access: 'user',
    summary: 'Change your series; a real change returns it to draft',
    body: input.seriesChange,
    reply: reply.seriesDetail,
  },
  deleteSeries: {
    method: 'DELETE',
    path: '/series/:id',
    access: 'user',
    summary: 'Delete your series',
  },
  submitSeries: {
    method: 'POST',
    path: '/series/:id/submit',
    access: 'user',
    summary: 'Submit your draft for review',
    reply: reply.seriesDetail,
  },

  createEpisode: {
    method: 'POST',
    path: '/series/:id/episodes',
    access: 'user',
    summary: 'Add an episode to your series',
    body: input.episodeInput,
    reply: reply.episode,
    creates: true,
  },
  getEpisode: {
    method: 'GET',
    path: '/episodes/:id',
    access: 'user',
    summary: 'Read an episode',
    reply: reply.episode,
  },
  changeEpisode: {
    method: 'PATCH',
    path: '/episodes/:id',
    access: 'user',
    summary: 'Change your episode’s number or title',
    body: input.episodeChange,
    reply: reply.episode,
  },
  deleteEpisode: {
    method: 'DELETE',
    path: '/episodes/:id',
    access: 'user',
    summary: 'Delete your episode',
  },
  startUpload: {
    method: 'POST',
    path: '/episodes/:id/upload',
    access: 'user',
    summary: 'Get a URL that takes the video by tus 1.0 HEAD and PATCH',
    body: input.uploadInput,
    reply: reply.upload,
    creates: true,
  },
  uploadImage: {
    method: 'POST',
    path: '/images',
    access: 'user',
    summary: 'Upload a JPEG, PNG, WebP or HEIC image',
    fileBody: true,
    reply: reply.image,
    creates: true,
  },

  listProducts: {
    method: 'GET',
    path: '/products',
    access: 'user',
    summary: 'List your products',
    query: input.pageQuery,
    reply: reply.productPage,
  },
  getOwnProduct: {
    method: 'GET',
    path: '/me/products/:id',
    access: 'user',
    summary: 'Read your product, with what a change to it would affect',
    reply: reply.ownProduct,
  },
  createProduct: {
    method: 'POST',
    path: '/products',
    access: 'user',
    summary: 'Create a product',
    body: input.productInput,
    reply: reply.ownProduct,
    creates: true,
  },
  getProduct: {
    method: 'GET',
    path: '/products/:id',
    access: 'user',
    summary: 'Read a product that is yours or cued in a series that you can see',
    reply: reply.product,
  },
  changeProduct: {
    method: 'PATCH',
    path: '/products/:id',
    access: 'user',
    summary: 'Change your product',
    body: input.productChange,
    reply: reply.ownProduct,
  },
  deleteProduct: {
    method: 'DELETE',
    path: '/products/:id',
    access: 'user',
    summary: 'Delete your product and its cues',
  },
  createCue: {
    method: 'POST',
    path: '/episodes/:id/cues',
    access: 'user',
    summary: 'Add a cue to your episode',
    body: input.cueInput,
    reply: reply.cue,
    creates: true,
  },
  changeCue: {
    method: 'PATCH',
    path: '/cues/:id',
    access: 'user',
    summary: 'Change your cue',
    body: input.cueChange,
    reply: reply.cue,
  },
  deleteCue: { method: 'DELETE', path: '/cues/:id', access: 'user', summary: 'Delete your cue' },

  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    access: 'user',
    summary: 'Count your views, plays and cue clicks over 7 or 30 days',
    query: input.dashboardQuery,
    reply: reply.dashboard,
  },

  listReviewQueue: {
    method: 'GET',
    path: '/review/queue',
    access: 'reviewer',
    summary: 'List submitted series, oldest first',
    query: input.pageQuery,
    reply: reply.seriesPage,
  },
  approveSeries: {
    method: 'POST',
    path: '/review/:id/approve',
    access: 'reviewer',
    summary: 'Approve the revision that you reviewed',
    body: input.approvalInput,
    reply: reply.series,
  },
  rejectSeries: {
    method: 'POST',
    path: '/review/:id/reject',
    access: 'reviewer',
    summary: 'Reject the revision that you reviewed, with a note',
    body: input.rejectionInput,
    reply: reply.series,
  },
  announce: {
    method: 'POST',
    path: '/announcements',
    access: 'reviewer',
    summary: 'Send an announcement to every inbox',
    body: input.announcementInput,
    reply: reply.notification,
    creates: true,
  },
} as const satisfies Record<string, RouteSpec>;

export type RouteName = keyof typeof routes;

export const routeNames = Object.keys(routes) as RouteName[];
