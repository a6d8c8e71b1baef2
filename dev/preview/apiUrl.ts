import { PORTS } from '../ports';

/** End-to-end tests pass the address of their own server as the query parameter apiUrl. */
export const API_URL =
  new URLSearchParams(window.location.search).get('apiUrl') ??
  `http://${window.location.hostname}:${PORTS.server}`;
