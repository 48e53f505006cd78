import { errorMessages } from '@microdrama/contract';

export const errors = {
  ...errorMessages,
  offline: "You're offline",
  timeout: 'The server took too long to answer. Try again',
};
